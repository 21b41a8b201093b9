import type { ReactNode } from 'react';

export function TodayWorkoutCard(): ReactNode {
  return null;
}
