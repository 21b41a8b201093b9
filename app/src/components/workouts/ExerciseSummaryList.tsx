import type { Exercise, WorkoutExercise } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { getExercisePicture } from '../../helpers/exercisePicture.helper';
import { useExerciseFinder } from '../../hooks/exercises/useExercises';
import { useSetSummary } from '../../hooks/exercises/useSetSummary';
import { ExerciseSheet } from '../exercises/ExerciseDetails';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';

/** A read-only list of exercises and their sets. A row opens the exercise's details. */
export function ExerciseSummaryList({
  exercises,
}: {
  exercises: WorkoutExercise[];
}): ReactNode {
  const summarizeSets = useSetSummary();
  const findExercise = useExerciseFinder();
  const [openExercise, setOpenExercise] = useState<Exercise | null>(null);
  if (exercises.length === 0) {
    return null;
  }

  return (
    <>
      <ListCard>
        {exercises.map((exercise, index) => {
          const definition = findExercise(exercise);
          return (
            <ListRow
              key={index}
              leading={
                <Tile
                  picture={
                    definition ? getExercisePicture(definition) : 'biceps'
                  }
                />
              }
              title={exercise.name}
              subtitle={summarizeSets(exercise)}
              onPress={definition && (() => setOpenExercise(definition))}
            />
          );
        })}
      </ListCard>
      {openExercise && (
        <ExerciseSheet
          exercise={openExercise}
          onClose={() => setOpenExercise(null)}
        />
      )}
    </>
  );
}
