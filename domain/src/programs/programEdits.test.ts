import { expect, it } from 'vitest';
import {
  copyProgramWeek,
  createWorkoutTemplate,
  setProgramDay,
} from './programEdits.ts';

const firstDay = {
  week: 1,
  day: 1,
  template: createWorkoutTemplate('Push', []),
};
const secondDay = {
  week: 2,
  day: 4,
  template: createWorkoutTemplate('Pull', []),
};

it('replaces the target weeks with the copied week', () => {
  expect(copyProgramWeek([firstDay, secondDay], 1, [2, 3])).toEqual(
    [1, 2, 3].map(week => ({ ...firstDay, week })),
  );
});

it('makes a rest day of a null template', () => {
  expect(setProgramDay([firstDay, secondDay], firstDay, null)).toEqual([
    secondDay,
  ]);
});
