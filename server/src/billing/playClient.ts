export type PlayClient = object;
export const PLAY_CLIENT = Symbol('PlayClient');
