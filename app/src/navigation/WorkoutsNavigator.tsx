import type { ReactNode } from 'react';

export function WorkoutsNavigator(): ReactNode {
  return null;
}
