import {
  calculateProgramProgress,
  listProgramSessions,
  type ProgramProgress,
  type ProgramRecord,
  type ProgramSession,
  reconcileStartDate,
  STARTER_PROGRAMS,
} from '@sorrel/domain';
import { useCallback } from 'react';
import { useToday } from '../useClock';
import { useRecord } from '../useRecords';
import { useWorkoutQuery } from '../workouts/useWorkouts';

export function findStarterProgram(
  programId: string,
): ProgramRecord | undefined {
  return STARTER_PROGRAMS.find(({ id }) => id === programId);
}

/** The user's stored program, or else the starter program with that id. */
export function useProgram(programId: string): ProgramRecord | undefined {
  const program =
    useRecord('program', programId) ?? findStarterProgram(programId);
  return useWorkoutQuery(
    useCallback(
      ({ records }) =>
        program &&
        reconcileStartDate(program, id => records.getRecord('workout', id)),
      [program],
    ),
  );
}

export function useProgramSessions(program: ProgramRecord): {
  sessions: ProgramSession[];
  progress: ProgramProgress | null;
} {
  const today = useToday();
  const sessions = useWorkoutQuery(
    useCallback(
      ({ records }) =>
        listProgramSessions(
          program,
          id => records.getRecord('workout', id),
          today,
        ),
      [program, today],
    ),
  );
  return {
    sessions,
    progress: calculateProgramProgress(program, sessions, today),
  };
}
