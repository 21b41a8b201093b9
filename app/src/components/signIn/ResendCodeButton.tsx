import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimerValue } from '../../hooks/workouts/useTimerValue';
import { Button } from '../Button';

type Props = { sentAtMs: number; isLoading: boolean; onPress: () => void };

const RESEND_DELAY_MS = 30_000;

/** Counts down by the clock, because Android suspends timers while the user is in their mail app. */
export function ResendCodeButton({
  sentAtMs,
  ...buttonProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useTimerValue(
    useCallback(
      nowMs =>
        Math.max(
          0,
          Math.ceil(
            (sentAtMs + RESEND_DELAY_MS - nowMs) / millisecondsInSecond,
          ),
        ),
      [sentAtMs],
    ),
  );

  return (
    <Button
      {...buttonProps}
      label={
        remainingSeconds > 0
          ? t('signIn.code.resendIn', { seconds: remainingSeconds })
          : t('signIn.code.resend')
      }
      variant="text"
      isDisabled={remainingSeconds > 0}
    />
  );
}
