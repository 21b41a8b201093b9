import type { ReactNode } from 'react';

export function CoachSection(): ReactNode {
  return null;
}
