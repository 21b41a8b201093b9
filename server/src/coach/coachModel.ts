export type CoachModel = object;
export const COACH_MODEL = Symbol('CoachModel');
