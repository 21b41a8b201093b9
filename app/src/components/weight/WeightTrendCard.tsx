import type { ReactNode } from 'react';

export function WeightTrendCard(_props: { onPress: () => void }): ReactNode {
  return null;
}
