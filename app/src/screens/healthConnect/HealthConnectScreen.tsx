import type { ReactNode } from 'react';

export function HealthConnectScreen(): ReactNode {
  return null;
}
