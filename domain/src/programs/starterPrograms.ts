import { getCatalogExercise } from '../training/catalog/index.ts';
import type { WorkoutExercise } from '../training/workout.ts';
import { createSets, createWorkoutExercise } from '../training/workoutSets.ts';
import type { ProgramRecord } from './program.ts';
import { createWorkoutTemplate } from './programEdits.ts';
import {
  STARTER_DEFINITIONS,
  type StarterDefinition,
  type StarterExercise,
} from './starterPrograms.data.ts';

/** A timed set grows by this much for each rep that the other sets gain. */
const SECONDS_PER_REP_OFFSET = 5;
const RAISE_LOAD_NOTE = 'Fewer reps this week, so add a little load.';

function buildStarterExercise(
  { id, setCount, reps, seconds, restSeconds }: StarterExercise,
  repOffset: number,
  weekIndex: number,
): WorkoutExercise {
  const sets = createSets(setCount, {
    reps: reps ? reps + repOffset : null,
    seconds: seconds ? seconds + repOffset * SECONDS_PER_REP_OFFSET : null,
  });
  const exercise = getCatalogExercise(id);
  const isLoadRaised =
    weekIndex > 0 && repOffset === 0 && exercise.measure === 'load_reps';
  return {
    ...createWorkoutExercise(exercise, sets, restSeconds),
    notes: isLoadRaised ? RAISE_LOAD_NOTE : null,
  };
}

function buildStarterProgram({
  id,
  name,
  weeklyRepOffsets,
  sessions,
}: StarterDefinition): ProgramRecord {
  const days = weeklyRepOffsets.flatMap((repOffset, weekIndex) =>
    sessions.map(({ day, title, exercises }) => ({
      week: weekIndex + 1,
      day,
      template: createWorkoutTemplate(
        title,
        exercises.map(exercise =>
          buildStarterExercise(exercise, repOffset, weekIndex),
        ),
      ),
    })),
  );
  return {
    id,
    name,
    weeks: weeklyRepOffsets.length,
    days,
    startDate: null,
    runCount: 0,
  };
}

/** Following or editing one stores it as the user's own program, under the same id. */
export const STARTER_PROGRAMS = STARTER_DEFINITIONS.map(buildStarterProgram);
