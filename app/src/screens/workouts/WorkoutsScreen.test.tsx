import { addDays } from '@sorrel/domain';
import {
  buildWeightEntry,
  buildWorkout,
  buildWorkoutExercise,
  TEST_DATE,
  TEST_INSTANT,
} from '@sorrel/domain/test';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openSection(section, workouts = []) {
  const { storage } = await renderApp({
    records: [
      {
        type: 'weight_entry',
        id: TEST_DATE,
        data: buildWeightEntry({ kg: 80 }),
      },
      ...workouts.map((overrides, index) => ({
        type: 'workout',
        id: `w${index}`,
        data: buildWorkout(overrides),
      })),
    ],
  });
  await pressControl('Workouts', 'tab');
  await pressControl(section, 'tab');
  return storage.records;
}

describe('planned', () => {
  const missedWorkout = { date: '2027-01-06' };

  async function chooseAction(action) {
    await pressControl(/Upper body/);
    await pressControl('Options for Upper body');
    await pressControl(action);
  }

  it('plans a workout with a custom exercise', async () => {
    const records = await openSection('Planned');
    await pressControl('Plan a workout');
    await pressControl('Add exercises');
    await fillField('Search exercises', 'Sled drag');
    await pressControl('Create exercise');
    fireEvent.press(
      within(screen.getByLabelText('New exercise')).getByRole('button', {
        name: 'Save',
      }),
    );
    await pressControl('Add 1 exercise');

    await pressControl('Save');

    const [{ id }] = records.listRecords('custom_exercise');
    expect(records.listRecords('workout')).toMatchObject([
      { state: 'planned', exercises: [{ exerciseId: id, name: 'Sled drag' }] },
    ]);
  });

  it('reschedules a missed workout', async () => {
    const records = await openSection('Planned', [missedWorkout]);

    await chooseAction('Move to another day');
    await pressControl('12 January 2027', 'radio');

    expect(records.getRecord('workout', 'w0').date).toBe('2027-01-12');
  });

  it('skips the workout of today', async () => {
    const records = await openSection('Planned', [{}]);

    await chooseAction('Skip');

    expect(records.getRecord('workout', 'w0').state).toBe('skipped');
  });

  it('counts warm-up sets apart from the working sets', async () => {
    const workingSet = { loadKg: 100, reps: 5 };
    const sets = [
      { loadKg: 50, reps: 5, isWarmUp: true },
      workingSet,
      workingSet,
    ];
    await openSection('Planned', [
      { exercises: [buildWorkoutExercise('back-squat', sets)] },
    ]);

    await pressControl(/Upper body/);

    expect(
      screen.getByText('2 sets · 100 kg × 5 · 1 warm-up'),
    ).toBeOnTheScreen();
  });

  it('marks a missed workout as done on its own date', async () => {
    const records = await openSection('Planned', [missedWorkout]);

    await chooseAction('Mark as done');
    await fillField('Start time', '1830');
    await pressControl('Save');

    expect(records.getRecord('workout', 'w0')).toMatchObject({
      state: 'done',
      startedAt: '2027-01-06T17:30:00.000Z',
    });
  });

  it('opens the running workout instead of starting a second', async () => {
    const records = await openSection('Planned', [
      { state: 'in_progress', startedAt: TEST_INSTANT },
    ]);

    await pressControl('New');
    await pressControl(/Start now/);

    expect(screen.getByText(/before you start another/)).toBeOnTheScreen();
    expect(records.listRecords('workout')).toHaveLength(1);
  });
});

describe('history', () => {
  it('logs an activity by duration with a start time and suggested kcal', async () => {
    const records = await openSection('History');
    await pressControl('Log an activity');
    await pressControl('Running', 'radio');
    await fillField('Duration', '60');

    await pressControl('Save');

    expect(records.listRecords('workout')).toMatchObject([
      {
        state: 'done',
        title: 'Running',
        kcalBurned: 600,
        startedAt: '2027-01-08T14:20:00.000Z',
      },
    ]);
  });

  it('refuses a start time in the future', async () => {
    await openSection('History');
    await pressControl('Log an activity');
    await fillField('Start time', '23:00');

    await pressControl('Save');

    expect(screen.getByText('Enter a time that has passed')).toBeOnTheScreen();
  });

  it('changes nothing when an untouched workout is saved', async () => {
    const workout = buildWorkout({
      state: 'done',
      date: '2027-01-06',
      kcalBurned: 301,
      startedAt: '2027-01-06T09:10:42.000Z',
    });
    const records = await openSection('History', [workout]);
    await pressControl(/Upper body/);
    await pressControl('Edit');

    await pressControl('Save');

    expect(records.getRecord('workout', 'w0')).toMatchObject(workout);
  });

  it.each(['Duration', 'Running, set 1, minutes'])(
    'doubles every figure of a run when "%s" is doubled',
    async fieldName => {
      const exercises = [buildWorkoutExercise('running', [{ seconds: 1800 }])];
      const records = await openSection('History', [
        { state: 'done', durationMin: 30, kcalBurned: 300, exercises },
      ]);
      await pressControl(/Upper body/);
      await pressControl('Edit');
      await fillField(fieldName, '60');

      await pressControl('Save');

      expect(records.getRecord('workout', 'w0')).toMatchObject({
        durationMin: 60,
        kcalBurned: 600,
        exercises: [{ sets: [{ seconds: 3600 }] }],
      });
    },
  );

  it('repeats a run with a time typed in minutes', async () => {
    const exercises = [buildWorkoutExercise('running', [{ seconds: 1800 }])];
    const records = await openSection('History', [
      { state: 'done', date: '2027-01-06', exercises },
    ]);
    await pressControl(/Upper body/);

    await pressControl('Repeat now');
    await fillField('Running, set 1, minutes', '32,5');

    expect(records.listRecords('workout')).toMatchObject([
      { state: 'done', exercises },
      { state: 'in_progress', exercises: [{ sets: [{ seconds: 1950 }] }] },
    ]);
  });

  it('names the source app of an import', async () => {
    await openSection('History', [
      { state: 'done', origin: 'health_connect', sourceApp: 'Watch app' },
    ]);

    expect(screen.getByText('Watch app')).toBeOnTheScreen();
  });

  it('renders at most one page of a long history', async () => {
    await openSection(
      'History',
      range(1, 200).map(dayCount => ({
        state: 'done',
        date: addDays(TEST_DATE, -dayCount),
      })),
    );

    expect(screen.getAllByText('Upper body').length).toBeLessThanOrEqual(30);
  });
});

describe('programs', () => {
  it('creates a program by copying its first week', async () => {
    const records = await openSection('Programs');
    await pressControl('Create a program');
    await fillField('Program name', 'Base');
    await pressControl('Add a session on day 2');
    await pressControl('Add exercises');
    await fillField('Search exercises', 'burpee');
    await pressControl(/^Burpee/);
    await pressControl('Add 1 exercise');
    await pressControl('Done');

    await pressControl('Copy week 1');
    await pressControl('All later weeks');
    await pressControl('Save program');

    expect(records.listRecords('program')[0].days).toMatchObject(
      [1, 2, 3, 4].map(week => ({ week, day: 2 })),
    );
  });

  it('unschedules the weeks removed from a followed program', async () => {
    const records = await openSection('Programs');
    await pressControl(/Home foundations/);
    await pressControl('Follow this program');
    await pressControl(/Next Monday/);

    await pressControl('Edit');
    await fillField('Weeks', '2');
    await pressControl('Save program');

    expect(records.listRecords('workout')).toHaveLength(6);
  });

  it('removes the planned sessions of a stopped program', async () => {
    const records = await openSection('Programs');
    await pressControl(/Home foundations/);
    await pressControl('Follow this program');
    await pressControl(/Next Monday/);

    await pressControl('Stop following');
    await pressControl('Stop program');

    expect(records.listRecords('workout')).toEqual([]);
  });
});
