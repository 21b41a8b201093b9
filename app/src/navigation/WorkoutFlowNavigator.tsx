import type { ReactNode } from 'react';

export function WorkoutFlowNavigator(): ReactNode {
  return null;
}
