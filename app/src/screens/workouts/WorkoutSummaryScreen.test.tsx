import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/renderApp';
import { completeSet, listLoads, startWorkout } from '../../../test/workoutLog';

it('suggests kcal net of rest for the elapsed time', async () => {
  const app = await startWorkout();
  await completeSet(1);
  await app.skipSeconds(45 * 60);

  await pressControl('Finish');

  expect(screen.getByLabelText('Energy burned')).toHaveDisplayValue('240');
});

it('shows a personal record', async () => {
  await startWorkout({ sets: [{ loadKg: 62.5 }] });
  await completeSet(1);

  await pressControl('Finish');

  expect(screen.getByText('1 personal record')).toBeOnTheScreen();
});

it('saves only the completed sets', async () => {
  const app = await startWorkout();
  await completeSet(1);

  await pressControl('Finish');
  await pressControl('Save workout');

  expect(listLoads(app)).toEqual([60]);
});

it('saves the other sets on request', async () => {
  const app = await startWorkout();
  await completeSet(1);
  await pressControl('Finish');

  await pressControl('Include 2 unticked sets', 'switch');
  await pressControl('Save workout');

  expect(listLoads(app)).toEqual([60, 60, 60]);
});

it('saves every set when none was completed', async () => {
  const app = await startWorkout();

  await pressControl('Finish');
  await pressControl('Save workout');

  expect(listLoads(app)).toEqual([60, 60, 60]);
});

it('returns to Home with the edited kcal added', async () => {
  await startWorkout();
  await pressControl('Finish');
  await fillField('Energy burned', '300');

  await pressControl('Save workout');

  expect(screen.getByLabelText('2,436 kcal left')).toBeOnTheScreen();
});

it('links the finished workout on Home to the history', async () => {
  await startWorkout();
  await pressControl('Finish');
  await pressControl('Save workout');

  await pressControl(/Today’s workout/);

  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});
