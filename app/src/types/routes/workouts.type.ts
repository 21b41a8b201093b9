import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CoachDraft, Workout } from '@sorrel/domain';
import type { MainScreenProps } from './main.type';

export type WorkoutsSection = 'planned' | 'history' | 'programs';

/** A draft from the coach, and the id that it gets when saved. */
export type CoachSession = { workoutId: string; draft: CoachDraft };

export type WorkoutsStackParams = {
  Workouts: { section: WorkoutsSection } | undefined;
  WorkoutDetail: { workoutId: string };
  /** `plan` creates a planned workout, and `log` marks one as done without running it. */
  WorkoutEditor: {
    mode: 'plan' | 'edit' | 'log';
    workoutId: string;
    workout: Workout;
  };
  LogActivity: undefined;
  Exercises: undefined;
  ExerciseDetail: { exerciseId: string; name: string };
  Program: { programId: string };
  ProgramEditor: { programId: string };
  Coach: undefined;
  CoachSession: CoachSession;
};

/** The screens that open above any tab. */
export type WorkoutFlowParams = {
  WorkoutLog: { workoutId: string };
  WorkoutSummary: { workoutId: string; workout: Workout };
};

export type WorkoutsScreenProps<Name extends keyof WorkoutsStackParams> =
  CompositeScreenProps<
    NativeStackScreenProps<WorkoutsStackParams, Name>,
    MainScreenProps<'Tabs'>
  >;
export type WorkoutsNavigation = WorkoutsScreenProps<'Workouts'>['navigation'];
export type WorkoutFlowScreenProps<Name extends keyof WorkoutFlowParams> =
  CompositeScreenProps<
    NativeStackScreenProps<WorkoutFlowParams, Name>,
    MainScreenProps<'WorkoutFlow'>
  >;
