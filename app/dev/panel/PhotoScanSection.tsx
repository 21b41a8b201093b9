import type { ReactNode } from 'react';

export function PhotoScanSection(_props: object): ReactNode {
  return null;
}
