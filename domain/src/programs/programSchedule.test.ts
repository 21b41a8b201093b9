import { describe, expect, it } from 'vitest';
import { buildWorkout, TEST_DATE } from '../../test/builders.ts';
import { createWorkoutTemplate, setProgramDay } from './programEdits.ts';
import {
  calculateProgramProgress,
  listProgramSessions,
} from './programProgress.ts';
import {
  buildFollowWrites,
  buildRescheduleWrites,
  reconcileStartDate,
} from './programSchedule.ts';

const START_DATE = '2027-01-04';
const template = createWorkoutTemplate('Push', []);
const days = [1, 2].flatMap(week =>
  [1, 5].map(day => ({ week, day, template })),
);
const program = {
  id: 'p',
  name: 'Base',
  weeks: 2,
  days,
  startDate: null,
  runCount: 0,
};

/** Follows `program` and applies `changesById` to its workouts. */
function followProgram(changesById = {}) {
  const [programWrite, ...writes] = buildFollowWrites(
    program,
    START_DATE,
    () => null,
  );
  const workoutsById = new Map(
    writes.map(({ id, data }) => [id, { ...data, ...changesById[id] }]),
  );
  return {
    followedProgram: programWrite.data,
    getWorkout: id => workoutsById.get(id) ?? null,
  };
}

function listWorkoutIds(writes) {
  return writes.filter(({ type }) => type === 'workout').map(({ id }) => id);
}

describe('following', () => {
  it('schedules each session from the start date', () => {
    const [, ...writes] = buildFollowWrites(program, START_DATE, () => null);

    expect(writes.map(({ data }) => data.date)).toEqual([
      '2027-01-04',
      '2027-01-08',
      '2027-01-11',
      '2027-01-15',
    ]);
  });

  it('writes the same ids on two phones, whatever their start dates', () => {
    expect(
      listWorkoutIds(buildFollowWrites(program, START_DATE, () => null)),
    ).toEqual(
      listWorkoutIds(buildFollowWrites(program, TEST_DATE, () => null)),
    );
  });

  it('writes new ids for a second run', () => {
    const { followedProgram, getWorkout } = followProgram();

    expect(
      listWorkoutIds(
        buildFollowWrites(followedProgram, TEST_DATE, getWorkout),
      )[0],
    ).toBe('p:2:1:1');
  });

  it('never overwrites a done workout', () => {
    expect(
      listWorkoutIds(
        buildFollowWrites(program, START_DATE, () =>
          buildWorkout({ state: 'done' }),
        ),
      ),
    ).toEqual([]);
  });
});

describe('reconcileStartDate', () => {
  it('takes the start date of sessions that another phone scheduled', () => {
    const { followedProgram, getWorkout } = followProgram();

    expect(
      reconcileStartDate(
        { ...followedProgram, startDate: '2027-01-11' },
        getWorkout,
      ).startDate,
    ).toBe(START_DATE);
  });

  it('keeps the start date when the last planned session was moved', () => {
    const { followedProgram, getWorkout } = followProgram({
      'p:1:1:1': { state: 'done' },
      'p:1:1:5': { state: 'done' },
      'p:1:2:1': { state: 'done' },
      'p:1:2:5': { date: '2027-01-20' },
    });

    expect(reconcileStartDate(followedProgram, getWorkout).startDate).toBe(
      START_DATE,
    );
  });
});

describe('editing and stopping', () => {
  const renamedDays = days.map(day => ({
    ...day,
    template: { ...template, title: 'Pull' },
  }));

  function buildWrites(nextDays, changesById) {
    const { followedProgram, getWorkout } = followProgram(changesById);
    return buildRescheduleWrites(followedProgram, nextDays, {
      today: TEST_DATE,
      getWorkout,
    });
  }

  it('deletes only the planned sessions from today on when stopped', () => {
    expect(buildWrites([], { 'p:1:2:1': { state: 'done' } })).toMatchObject([
      { id: 'p:1:1:5', data: null },
      { id: 'p:1:2:5', data: null },
    ]);
  });

  it('edits neither a past session nor one in progress', () => {
    expect(
      listWorkoutIds(
        buildWrites(renamedDays, { 'p:1:1:5': { state: 'in_progress' } }),
      ),
    ).toEqual(['p:1:2:1', 'p:1:2:5']);
  });

  it('keeps the date of a rescheduled session', () => {
    expect(
      buildWrites(renamedDays, { 'p:1:2:5': { date: '2027-01-20' } }).at(-1)
        .data,
    ).toMatchObject({
      title: 'Pull',
      date: '2027-01-20',
    });
  });

  it('writes nothing for unchanged days', () => {
    expect(buildWrites(days)).toEqual([]);
  });

  it('schedules a day added in the future', () => {
    expect(
      buildWrites(setProgramDay(days, { week: 2, day: 3 }, template)),
    ).toMatchObject([{ data: { date: '2027-01-13' } }]);
  });

  it('does not schedule a day added in the past', () => {
    expect(
      buildWrites(setProgramDay(days, { week: 1, day: 2 }, template)),
    ).toEqual([]);
  });
});

describe('progress', () => {
  const { followedProgram, getWorkout } = followProgram({
    'p:1:1:1': { state: 'done' },
    'p:1:2:1': { state: 'skipped' },
  });

  it('gives each session its status', () => {
    expect(
      listProgramSessions(followedProgram, getWorkout, '2027-01-12').map(
        ({ status }) => status,
      ),
    ).toEqual(['done', 'missed', 'skipped', 'upcoming']);
  });

  it.each([
    ['2027-01-01', 'notStarted', 1],
    ['2027-01-11', 'running', 2],
    ['2027-02-01', 'ended', 2],
  ])('on %s is %s in week %i', (today, phase, currentWeek) => {
    const sessions = listProgramSessions(followedProgram, getWorkout, today);

    expect(
      calculateProgramProgress(followedProgram, sessions, today),
    ).toMatchObject({ phase, currentWeek });
  });
});
