import { METRIC_UNITS } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';
import { advanceClock, fillField, pressControl } from '../../../test/renderApp';
import { completeSet, listLoads, startWorkout } from '../../../test/workoutLog';

function listRestNotifications(app) {
  return app.notifications.pending.filter(
    ({ channel }) => channel === 'restTimer',
  );
}

describe('sets', () => {
  it('completes a set with the values of last time in one tap', async () => {
    const app = await startWorkout();

    await completeSet(1);

    expect(app.getWorkout().exercises[0].sets[0]).toMatchObject({
      loadKg: 60,
      reps: 8,
      isDone: true,
    });
  });

  it('re-renders no other row when a set is completed', async () => {
    await startWorkout();
    // A row creates new input handlers on each render.
    const listHandlers = () =>
      screen
        .getAllByLabelText(/, reps$/)
        .map(input => input.props.onChangeText);
    const initialHandlers = listHandlers();

    await completeSet(2);
    await advanceClock({ seconds: 1 });

    expect(
      listHandlers().map(
        (handler, index) => handler !== initialHandlers[index],
      ),
    ).toEqual([false, true, false, false]);
  });

  it('applies a typed load to the following equal sets only', async () => {
    const app = await startWorkout({
      sets: [{ loadKg: 100 }, { loadKg: 100 }, { loadKg: 10 }],
    });

    await fillField('Bench press, set 1, load', '10');
    await fillField('Bench press, set 1, load', '105');

    expect(listLoads(app)).toEqual([105, 105, 10]);
  });

  it('stores 43,75 as 43.75 kg', async () => {
    const app = await startWorkout();

    await fillField('Bench press, set 3, load', '43,75');

    expect(listLoads(app)).toEqual([60, 60, 43.75]);
  });

  it('reads and shows loads in pounds', async () => {
    const app = await startWorkout({
      profile: { units: { ...METRIC_UNITS, weight: 'lb' } },
    });

    await fillField('Bench press, set 1, load', '135');

    expect(listLoads(app)[0]).toBeCloseTo(61.235);
    expect(
      screen.getByLabelText('Bench press, set 2, load'),
    ).toHaveDisplayValue('135');
  });

  it('does not complete a set with invalid text', async () => {
    await startWorkout();
    await fillField('Bench press, set 1, load', '6000');

    await completeSet(1);

    expect(screen.getByText('Enter 0–1,000 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bench press, set 1')).not.toBeChecked();
  });

  it('shows the plates of the next set after a skipped warm-up', async () => {
    await startWorkout({
      sets: [{ loadKg: 40, isWarmUp: true }, {}, { loadKg: 100 }],
    });

    await completeSet(1);

    expect(
      screen.getByText('Each side of a 20 kg bar: 25 + 15'),
    ).toBeOnTheScreen();
  });

  it('asks for the reps of an empty set', async () => {
    await startWorkout();

    await pressControl('Push-up, set 1', 'checkbox');

    expect(screen.getByText('Enter the reps first')).toBeOnTheScreen();
  });

  it('restores a deleted set without reverting a set completed since', async () => {
    const app = await startWorkout();
    await pressControl('Options for Bench press, set 3');
    await pressControl('Delete set');
    await completeSet(1);

    await pressControl('Undo');

    expect(app.getWorkout().exercises[0].sets.map(set => set.isDone)).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('exercises', () => {
  function listNames(app) {
    return app.getWorkout().exercises.map(({ name }) => name);
  }

  it.each([
    ['Move down', ['Push-up', 'Bench press']],
    ['Remove', ['Push-up']],
  ])('applies %s', async (action, expectedNames) => {
    const app = await startWorkout();

    await pressControl('Options for Bench press');
    await pressControl(action);

    expect(listNames(app)).toEqual(expectedNames);
  });

  it('replaces an exercise at its index', async () => {
    const app = await startWorkout();
    await pressControl('Options for Bench press');

    await pressControl('Replace');
    await fillField('Search exercises', 'pec deck');
    await pressControl(/^Pec deck/);

    expect(listNames(app)).toEqual(['Pec deck', 'Push-up']);
  });
});

describe('after process death', () => {
  it('is still in progress with its sets and start time', async () => {
    const app = await startWorkout();
    await completeSet(1);
    await completeSet(2);
    await completeSet(3);
    await app.skipSeconds(600);

    await app.restartApp();
    await pressControl('Return to Upper body');

    expect(screen.getByLabelText('Sets 3 of 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time 10:00')).toBeOnTheScreen();
  });

  it('has added no kcal', async () => {
    const app = await startWorkout();
    await completeSet(1);

    await app.restartApp();

    expect(screen.getByLabelText('2,136 kcal left')).toBeOnTheScreen();
  });
});

describe('rest timer', () => {
  it('has 20 s of 90 s left when the app resumes at 70 s', async () => {
    const app = await startWorkout();
    await completeSet(1);

    await app.skipSeconds(70);

    expect(screen.getByLabelText('Rest 0:20')).toBeOnTheScreen();
  });

  it('notifies at the end of an extended rest', async () => {
    const app = await startWorkout();
    await completeSet(1);

    await pressControl('+15 s');

    expect(
      listRestNotifications(app).map(({ atMs }) =>
        Math.round((atMs - Date.now()) / 1000),
      ),
    ).toEqual([105]);
  });

  it('cancels the notification when skipped', async () => {
    const app = await startWorkout();
    await completeSet(1);

    await pressControl('Skip');

    expect(listRestNotifications(app)).toEqual([]);
  });
});

it('returns a discarded workout to the plan', async () => {
  const app = await startWorkout();

  await pressControl('Discard workout');
  await pressControl('Discard');

  expect(app.getWorkout()).toMatchObject({ state: 'planned', startedAt: null });
});
