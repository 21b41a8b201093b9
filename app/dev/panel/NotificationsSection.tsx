import type { ReactNode } from 'react';

export function NotificationsSection(_props: object): ReactNode {
  return null;
}
