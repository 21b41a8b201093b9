import type { ReactNode } from 'react';

export function TimeZoneNotice(): ReactNode {
  return null;
}
