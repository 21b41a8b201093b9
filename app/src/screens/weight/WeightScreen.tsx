import type { ReactNode } from 'react';

export function WeightScreen(): ReactNode {
  return null;
}
