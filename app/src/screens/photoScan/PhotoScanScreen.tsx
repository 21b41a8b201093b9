import type { ReactNode } from 'react';

export function PhotoScanScreen(): ReactNode {
  return null;
}
