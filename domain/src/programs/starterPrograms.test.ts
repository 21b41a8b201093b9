import { uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import { validateChange } from '../sync/validateChange.ts';
import { findCatalogExercise } from '../training/exerciseFinder.ts';
import { STARTER_PROGRAMS } from './starterPrograms.ts';

it.each(STARTER_PROGRAMS)('can store $name', program => {
  expect(
    validateChange({
      type: 'program',
      id: program.id,
      updatedAt: 1,
      data: program,
    }).isValid,
  ).toBe(true);
});

it.each([
  ['starter-home', []],
  ['starter-dumbbells', ['dumbbell']],
])('limits the equipment of %s to %j', (programId, expectedEquipment) => {
  const { days } = STARTER_PROGRAMS.find(({ id }) => id === programId);
  const exercises = days.flatMap(({ template }) => template.exercises);

  expect(
    uniq(
      exercises.flatMap(exercise => findCatalogExercise(exercise).equipment),
    ),
  ).toEqual(expectedEquipment);
});

it('asks for more load in the weeks in which the reps start again', () => {
  const { days } = STARTER_PROGRAMS.find(({ id }) => id === 'starter-gym');

  const daysWithNote = days.filter(
    ({ day, template }) => day === 1 && template.exercises[0].notes,
  );

  expect(daysWithNote.map(({ week }) => week)).toEqual([4, 7]);
});
