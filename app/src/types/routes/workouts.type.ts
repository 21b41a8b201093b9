export type WorkoutsStackParams = { Workouts: undefined };

/** The screens that open above any tab. */
export type WorkoutFlowParams = { WorkoutLog: { workoutId: string } };
