import type { ReactNode } from 'react';

export function HealthConnectSection(_props: object): ReactNode {
  return null;
}
