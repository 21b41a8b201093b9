import { getInstantMs, getLocalDate, getLocalTime } from '@sorrel/domain';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { uniq } from 'es-toolkit';
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import type { StandIns } from '../standIns/createStandIns';
import { PanelCheckbox, PanelSelect } from './controls';

const TIME_ZONES = [
  'Europe/Berlin',
  'Europe/Lisbon',
  'America/New_York',
  'Asia/Tokyo',
];

export function DeviceSection({
  clock,
  connectivity,
}: Pick<StandIns, 'clock' | 'connectivity'>): ReactNode {
  const [timeZones] = useState(() =>
    uniq([clock.getTimeZone(), ...TIME_ZONES]),
  );
  const date = useSyncExternalStore(clock.subscribe, () =>
    getLocalDate(clock.getNowMs(), clock.getTimeZone()),
  );
  const time = useSyncExternalStore(clock.subscribe, () =>
    getLocalTime(clock.getNowMs(), clock.getTimeZone()),
  );

  function advanceToLastMinute(): void {
    const timeZone = clock.getTimeZone();
    clock.advanceBy(
      getInstantMs(date, '23:59', timeZone) -
        getInstantMs(date, time, timeZone),
    );
  }

  return (
    <section>
      <h2>Phone</h2>
      <PanelCheckbox
        label="Offline"
        onChange={isOffline => connectivity.setOnline(!isOffline)}
      />
      <PanelSelect
        label="Time zone"
        values={timeZones}
        onChange={timeZone => clock.setTimeZone(timeZone)}
      />
      <p>
        Clock: {date} {time}
      </p>
      <button onClick={() => clock.advanceBy(millisecondsInHour)}>
        +1 hour
      </button>
      <button onClick={() => clock.advanceBy(millisecondsInDay)}>+1 day</button>
      <button onClick={advanceToLastMinute}>23:59</button>
    </section>
  );
}
