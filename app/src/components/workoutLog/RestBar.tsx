import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { formatTimer } from '../../helpers/workoutFormat.helper';
import {
  useRestCountdown,
  useRestTimer,
} from '../../hooks/workouts/useRestTimer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkCard } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import { ProgressRing } from '../progress/ProgressRing';

const EXTENSION_SECONDS = 15;

export function RestBar({ workoutId }: { workoutId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { extendRest, stopRest } = useRestTimer();
  const countdown = useRestCountdown(workoutId);
  if (!countdown) {
    return null;
  }
  const time = formatTimer(countdown.remainingSeconds);

  return (
    <DarkCard style={styles.bar}>
      <ProgressRing
        progress={countdown.remainingSeconds / countdown.durationSeconds}
        size={44}
        strokeWidth={5}
      >
        <Icon name="timer-outline" size={18} />
      </ProgressRing>
      <Column
        accessible
        role="timer"
        aria-label={t('workouts.rest.remaining', { time })}
        flex={1}
      >
        <AppText variant="heading">{time}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('workouts.rest.title')}
        </AppText>
      </Column>
      <Button
        label={formatQuantity('seconds', EXTENSION_SECONDS, { hasSign: true })}
        variant="outlined"
        isCompact
        onPress={() => extendRest(EXTENSION_SECONDS)}
      />
      <Button
        label={t('workouts.rest.skip')}
        variant="outlined"
        isCompact
        onPress={stopRest}
      />
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
