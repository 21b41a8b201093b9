export type StarterExercise = { id: string; setCount: number; reps?: number; seconds?: number; restSeconds: number };

export type StarterDefinition = {
  id: string;
  name: string;
  /** One entry per week: the reps added to each set, relative to the first week. */
  weeklyRepOffsets: number[];
  sessions: { day: number; title: string; exercises: StarterExercise[] }[];
};

export const STARTER_DEFINITIONS: StarterDefinition[] = [
  {
    id: 'starter-home',
    name: 'Home foundations',
    weeklyRepOffsets: [0, 1, 2, 3, 4, 5],
    sessions: [
      {
        day: 1,
        title: 'Full body A',
        exercises: [
          { id: 'bodyweight-squat', setCount: 3, reps: 10, restSeconds: 60 },
          { id: 'incline-push-up', setCount: 3, reps: 8, restSeconds: 60 },
          { id: 'glute-bridge', setCount: 3, reps: 10, restSeconds: 60 },
          { id: 'prone-w-raise', setCount: 3, reps: 10, restSeconds: 45 },
          { id: 'plank', setCount: 3, seconds: 20, restSeconds: 45 },
        ],
      },
      {
        day: 3,
        title: 'Full body B',
        exercises: [
          { id: 'reverse-lunge', setCount: 3, reps: 8, restSeconds: 60 },
          { id: 'knee-push-up', setCount: 3, reps: 8, restSeconds: 60 },
          { id: 'reverse-snow-angel', setCount: 3, reps: 8, restSeconds: 45 },
          { id: 'dead-bug', setCount: 3, reps: 8, restSeconds: 45 },
          { id: 'jumping-jack', setCount: 3, seconds: 30, restSeconds: 45 },
        ],
      },
      {
        day: 5,
        title: 'Full body C',
        exercises: [
          { id: 'split-squat', setCount: 3, reps: 8, restSeconds: 60 },
          { id: 'push-up', setCount: 3, reps: 4, restSeconds: 90 },
          { id: 'superman', setCount: 3, reps: 8, restSeconds: 45 },
          { id: 'side-plank', setCount: 2, seconds: 40, restSeconds: 45 },
          { id: 'mountain-climber', setCount: 3, seconds: 20, restSeconds: 45 },
        ],
      },
    ],
  },
  {
    id: 'starter-dumbbells',
    name: 'Dumbbell builder',
    weeklyRepOffsets: [0, 1, 2, 3, 0, 1, 2, 3],
    sessions: [
      {
        day: 1,
        title: 'Squat and press',
        exercises: [
          { id: 'goblet-squat', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'dumbbell-floor-press', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'one-arm-row', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'dumbbell-curl', setCount: 2, reps: 10, restSeconds: 60 },
          { id: 'plank', setCount: 3, seconds: 30, restSeconds: 45 },
        ],
      },
      {
        day: 3,
        title: 'Hinge and shoulders',
        exercises: [
          { id: 'dumbbell-romanian-deadlift', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'dumbbell-shoulder-press', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'bent-over-dumbbell-row', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'overhead-triceps-extension', setCount: 2, reps: 10, restSeconds: 60 },
          { id: 'dead-bug', setCount: 3, reps: 8, restSeconds: 45 },
        ],
      },
      {
        day: 5,
        title: 'Lunge and carry',
        exercises: [
          { id: 'dumbbell-lunge', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'dumbbell-floor-press', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'one-arm-row', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'lateral-raise', setCount: 3, reps: 10, restSeconds: 60 },
          { id: 'farmers-carry', setCount: 3, seconds: 30, restSeconds: 60 },
        ],
      },
    ],
  },
  {
    id: 'starter-gym',
    name: 'Strength base',
    weeklyRepOffsets: [0, 1, 2, 0, 1, 2, 0, 1],
    sessions: [
      {
        day: 1,
        title: 'Full body',
        exercises: [
          { id: 'deadlift', setCount: 3, reps: 4, restSeconds: 180 },
          { id: 'incline-dumbbell-press', setCount: 3, reps: 8, restSeconds: 120 },
          { id: 'seated-cable-row', setCount: 3, reps: 8, restSeconds: 120 },
          { id: 'leg-press', setCount: 3, reps: 10, restSeconds: 120 },
          { id: 'face-pull', setCount: 3, reps: 12, restSeconds: 60 },
        ],
      },
      {
        day: 3,
        title: 'Lower body',
        exercises: [
          { id: 'back-squat', setCount: 4, reps: 5, restSeconds: 180 },
          { id: 'romanian-deadlift', setCount: 3, reps: 8, restSeconds: 120 },
          { id: 'dumbbell-lunge', setCount: 3, reps: 8, restSeconds: 90 },
          { id: 'lying-leg-curl', setCount: 3, reps: 10, restSeconds: 90 },
          { id: 'plank', setCount: 3, seconds: 40, restSeconds: 60 },
        ],
      },
      {
        day: 5,
        title: 'Upper body',
        exercises: [
          { id: 'bench-press', setCount: 3, reps: 6, restSeconds: 150 },
          { id: 'one-arm-row', setCount: 3, reps: 8, restSeconds: 120 },
          { id: 'overhead-press', setCount: 3, reps: 6, restSeconds: 150 },
          { id: 'lat-pulldown', setCount: 3, reps: 8, restSeconds: 120 },
          { id: 'dumbbell-curl', setCount: 3, reps: 10, restSeconds: 60 },
        ],
      },
    ],
  },
];
