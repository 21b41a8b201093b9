import { type DateRange, listCountedWorkouts } from '@sorrel/domain';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PictureName } from '../../assets/pictures.data';
import { useFormat } from '../../context/FormatContext';
import { useLoggingStreak } from '../../hooks/insights/useLoggingStreak';
import { useRecords } from '../../hooks/useRecords';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';

type FigureTileProps = { picture: PictureName; value: string; label: string };

function FigureTile({ picture, value, label }: FigureTileProps): ReactNode {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={styles.tile}
    >
      <Picture name={picture} size={32} />
      <Column flex={1}>
        <AppText variant="section">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </Column>
    </Card>
  );
}

export function ActivityTiles({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatValue, getDisplay } = useFormat();
  const streakDayCount = useLoggingStreak();
  const workouts = listCountedWorkouts(useRecords('workout', { range }));

  return (
    <Row gap={10} align="stretch" isWrapping>
      <FigureTile
        picture="fire"
        value={t('insights.streakDays', {
          count: streakDayCount,
          dayCount: formatNumber(streakDayCount),
        })}
        label={t('insights.streak')}
      />
      <FigureTile
        picture="biceps"
        value={formatNumber(workouts.length)}
        label={t('insights.workouts', { count: workouts.length })}
      />
      <FigureTile
        picture="stopwatch"
        value={formatNumber(sumBy(workouts, workout => workout.durationMin))}
        label={t('insights.workoutMinutes')}
      />
      <FigureTile
        picture="lightning"
        value={formatValue(
          'energy',
          sumBy(workouts, workout => workout.kcalBurned),
        )}
        label={t('insights.workoutEnergy', {
          unit: getDisplay('energy').unitLabel,
        })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 8,
  },
});
