import {
  buildFollowWrites,
  buildRescheduleWrites,
  type GetWorkout,
  type LocalDate,
  type Program,
  type ProgramRecord,
  type RecordWrite,
} from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { useUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { writeProgramRecords } from '../../storage/writeProgramRecords';
import { useToday } from '../useClock';

/** Each returns whether its writes were stored. */
type ProgramActions = {
  followProgram: (startDate: LocalDate) => boolean;
  stopProgram: () => boolean;
  saveProgram: (content: Pick<Program, 'name' | 'weeks' | 'days'>) => boolean;
};

export function useProgramActions(program: ProgramRecord): ProgramActions {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { storage } = useUser();
  const showToast = useToast();
  const today = useToday();
  const getWorkout: GetWorkout = id => storage.records.getRecord('workout', id);

  function storeWrites(writes: RecordWrite[]): boolean {
    try {
      writeProgramRecords(storage, writes);
    } catch (error) {
      console.warn('writeProgramRecords failed', error);
      showToast({ message: t('common.errors.saveFailed') });
      return false;
    }
    haptics.playLightImpact();
    return true;
  }

  return {
    followProgram: startDate =>
      storeWrites(buildFollowWrites(program, startDate, getWorkout)),
    stopProgram: () =>
      storeWrites([
        {
          type: 'program',
          id: program.id,
          data: { ...program, startDate: null },
        },
        ...buildRescheduleWrites(program, [], { today, getWorkout }),
      ]),
    saveProgram: ({ name, weeks, days }) =>
      storeWrites([
        {
          type: 'program',
          id: program.id,
          data: { ...program, name, weeks, days },
        },
        ...buildRescheduleWrites(program, days, { today, getWorkout }),
      ]),
  };
}
