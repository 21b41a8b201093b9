import type { ReactNode } from 'react';

export function RunningWorkoutBar(): ReactNode {
  return null;
}
