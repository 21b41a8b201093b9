import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimerValue } from '../../hooks/useTimerValue';
import { AppText } from '../AppText';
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

  return remainingSeconds > 0 ? (
    <AppText color="textMuted" align="center" style={styles.countdown}>
      {t('signIn.code.resendIn', { seconds: remainingSeconds })}
    </AppText>
  ) : (
    <Button {...buttonProps} label={t('signIn.code.resend')} variant="text" />
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: 15 } });
