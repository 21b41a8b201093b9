import { isTimeZone } from '@sorrel/domain';
import { useSyncExternalStore } from 'react';
import { useDependencies } from '../../context/AppContext';
import { useProfile } from '../../context/ProfileContext';
import { useUser } from '../../context/SessionContext';
import type { Setting } from '../../storage/SettingsStore';
import { useSetting } from '../useSetting';
import { useSaveSettings } from './useSaveSettings';

type TimeZones = { profileTimeZone: string; deviceTimeZone: string };

type TimeZoneSetting = TimeZones & {
  /** The zones differ, and the user has not chosen that they should. */
  isSwitchOffered: boolean;
  selectTimeZone: (timeZone: string) => boolean;
};

/** Both zones as they were after the user's latest choice. */
const CONFIRMED_TIME_ZONES: Setting<TimeZones | null> = {
  key: 'confirmedTimeZones',
  defaultValue: null,
};

export function useTimeZoneSetting(): TimeZoneSetting {
  const { clock } = useDependencies();
  const saveSettings = useSaveSettings();
  const profileTimeZone = useProfile().timeZone;
  const deviceTimeZone = useSyncExternalStore(
    clock.subscribe,
    clock.getTimeZone,
  );
  const [confirmedZones, setConfirmedZones] = useSetting(
    useUser().storage.settings,
    CONFIRMED_TIME_ZONES,
  );
  const isConfirmed =
    confirmedZones?.deviceTimeZone === deviceTimeZone &&
    confirmedZones.profileTimeZone === profileTimeZone;

  function selectTimeZone(timeZone: string): boolean {
    const isSaved =
      timeZone === profileTimeZone || saveSettings({ profile: { timeZone } });
    if (isSaved) {
      setConfirmedZones({ profileTimeZone: timeZone, deviceTimeZone });
    }
    return isSaved;
  }

  return {
    profileTimeZone,
    deviceTimeZone,
    isSwitchOffered:
      deviceTimeZone !== profileTimeZone &&
      !isConfirmed &&
      isTimeZone(deviceTimeZone),
    selectTimeZone,
  };
}
