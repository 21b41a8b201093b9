import type { ReactNode } from 'react';

export function PasskeySignInButton(_props: {
  onUseEmail: () => void;
}): ReactNode {
  return null;
}
