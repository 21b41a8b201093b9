import type { ReactNode } from 'react';

export function BillingSection(_props: object): ReactNode {
  return null;
}
