import type { ReactNode } from 'react';
import { AppText } from '../AppText';

type Props = { message?: string; align?: 'center' };

export function FieldError({ message, align }: Props): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="small"
      color="danger"
      align={align}
    >
      {message}
    </AppText>
  );
}
