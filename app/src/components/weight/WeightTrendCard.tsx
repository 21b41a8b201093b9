import { countDaysBetween, getRateDirection } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useProfile } from '../../context/ProfileContext';
import {
  createScale,
  getValueRange,
  type Point,
} from '../../helpers/chart.helper';
import { useWeightFormat } from '../../hooks/weight/useWeightFormat';
import {
  useTrendEntries,
  useWeightStatus,
} from '../../hooks/weight/useWeightHistory';
import type { TrendEntry, WeightStatus } from '../../storage/weightHistory';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { TrendLine } from '../charts/TrendLine';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';
import { WeightFigure } from './WeightFigure';

const SPARKLINE_ENTRY_COUNT = 30;
const SPARKLINE_HEIGHT = 30;
const SPARKLINE_PADDING = 5;
const SPARKLINE_MIN_SPAN_KG = 1;

function calculatePoints(
  entries: TrendEntry[],
  latest: TrendEntry,
  width: number,
): Point[] {
  const endX = width - SPARKLINE_PADDING;
  const firstDay = countDaysBetween(latest.date, (entries[0] ?? latest).date);
  if (firstDay === 0) {
    return [1, endX].map(x => ({ x, y: SPARKLINE_HEIGHT / 2 }));
  }
  const getX = createScale({ min: firstDay, max: 0 }, 1, endX);
  const getY = createScale(
    getValueRange(
      entries.map(entry => entry.trendKg),
      SPARKLINE_MIN_SPAN_KG,
    ),
    SPARKLINE_HEIGHT - SPARKLINE_PADDING,
    SPARKLINE_PADDING,
  );
  return entries.map(({ date, trendKg }) => ({
    x: getX(countDaysBetween(latest.date, date)),
    y: getY(trendKg),
  }));
}

function TrendSummary({ latest, rate }: WeightStatus): ReactNode {
  const { t } = useTranslation();
  const { goal } = useProfile();
  const { formatWeight, formatRate } = useWeightFormat();
  const entries = useTrendEntries({ limit: SPARKLINE_ENTRY_COUNT });
  const [width, setWidth] = useState(0);
  const isOffGoal = rate !== null && getRateDirection(rate.kgPerWeek) !== goal;

  return (
    <>
      <WeightFigure kg={latest.trendKg} variant="heading" />
      <AppText variant="caption" color="textMuted">
        {t('weight.scaleValue', { weight: formatWeight(latest.kg) })}
      </AppText>
      <View
        aria-hidden
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.sparkline}
      >
        {width > 0 && (
          <Svg width={width} height={SPARKLINE_HEIGHT} style={styles.drawing}>
            <TrendLine
              points={calculatePoints(entries, latest, width)}
              bottomY={SPARKLINE_HEIGHT}
              strokeWidth={2}
            />
          </Svg>
        )}
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={isOffGoal ? 'textMuted' : 'primary'}
      >
        {rate ? formatRate(rate) : t('weight.card.noRate')}
      </AppText>
    </>
  );
}

export function WeightTrendCard({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const status = useWeightStatus();

  return (
    <Touchable onPress={() => onPress()} style={styles.container}>
      <Card style={styles.card}>
        <Row justify="space-between">
          <AppText variant="caption" color="textMuted">
            {t('weight.card.title')}
          </AppText>
          <Icon name="chevron-right" size={17} color="textMuted" />
        </Row>
        {status ? (
          <TrendSummary {...status} />
        ) : (
          <Column gap={6} style={styles.empty}>
            <Picture name="scales" size={44} />
            <AppText variant="label" color="primary">
              {t('weight.empty.title')}
            </AppText>
          </Column>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flexGrow: 1 },
  sparkline: { height: SPARKLINE_HEIGHT, marginTop: 'auto' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  empty: { marginTop: 'auto', paddingTop: 8 },
});
