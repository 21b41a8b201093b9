import type { PropsWithChildren, ReactNode } from 'react';

export function HealthConnectProvider({
  children,
}: PropsWithChildren): ReactNode {
  return children;
}
