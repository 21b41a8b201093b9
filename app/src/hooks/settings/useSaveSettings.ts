import {
  type Profile,
  PROFILE_ID,
  type RecordWrite,
  type Targets,
} from '@sorrel/domain';
import { useProfile } from '../../context/ProfileContext';
import { useUser } from '../../context/SessionContext';
import { useToday } from '../useClock';
import { useWriteRecords } from '../useWriteRecords';

type SettingsChanges = {
  profile?: Partial<Profile>;
  /** Apply from today on. */
  targets?: Targets;
  undoMessage?: string;
};

/** Returns a function that stores the changes in one transaction and reports whether it succeeded. */
export function useSaveSettings(): (changes: SettingsChanges) => boolean {
  const storedProfile = useProfile();
  const { records } = useUser().storage;
  const today = useToday();
  const writeRecords = useWriteRecords();

  return ({ profile, targets, undoMessage }) => {
    const writes: RecordWrite[] = [];
    if (profile) {
      writes.push({
        type: 'profile',
        id: PROFILE_ID,
        data: { ...storedProfile, ...profile },
      });
    }
    if (targets) {
      writes.push({ type: 'targets', id: today, data: targets });
      const targetsHistory = records.listRecords('targets');
      // After a move to an earlier time zone, a record dated tomorrow would replace these targets.
      for (const { id } of targetsHistory.filter(record => record.id > today)) {
        writes.push({ type: 'targets', id, data: null });
      }
    }
    return writeRecords(writes, { undoMessage });
  };
}
