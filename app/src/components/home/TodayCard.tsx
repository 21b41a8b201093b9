import { type DaySummary, type Macro, MACROS } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { darkCardColors } from '../../constants/colors';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import { useDaySummary } from '../../hooks/useDaySummaries';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkCard } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { ProgressRing } from '../progress/ProgressRing';

type SummaryProps = { summary: DaySummary };

function RemainingRing({
  summary: { eaten, targetKcal, remainingKcal },
}: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatValue, getDisplay } = useFormat();
  const value = formatValue('energy', Math.abs(remainingKcal));
  const caption = t(remainingKcal < 0 ? 'diary.over' : 'diary.left', {
    amount: getDisplay('energy').unitLabel,
  });

  return (
    <ProgressRing
      progress={eaten.kcal / targetKcal}
      size={138}
      strokeWidth={12}
    >
      <Column
        accessible
        role="group"
        aria-label={`${value} ${caption}`}
        align="center"
      >
        <AppText variant="title" maxFontSizeMultiplier={1.1}>
          {value}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </Column>
    </ProgressRing>
  );
}

function EnergyTerms({ summary }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatValue } = useFormat();
  const terms = [
    {
      label: t('home.target'),
      icon: 'flag-variant',
      color: 'primary',
      value: formatValue('energy', summary.targets.kcal),
    },
    {
      label: t('home.activity'),
      icon: 'fire',
      color: 'carbsGraphic',
      value: formatValue('energy', summary.activityKcal, { hasSign: true }),
    },
    {
      label: t('home.eaten'),
      icon: 'silverware-fork-knife',
      color: 'water',
      value: formatValue('energy', -summary.eaten.kcal),
    },
  ] as const;

  return (
    <Column gap={12} style={styles.terms}>
      {terms.map(({ label, icon, color, value }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          gap={6}
        >
          <Icon name={icon} size={18} color={color} />
          <Column flex={1}>
            <AppText
              color="textMuted"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </AppText>
          </Column>
          <AppText variant="label" maxFontSizeMultiplier={1.15}>
            {value}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

function MacroRing({
  macro,
  summary,
}: SummaryProps & { macro: Macro }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const targetG = summary.targets[`${macro}G`];
  const name = t(`common.nutrients.${macro}`);
  const value = formatNumber(summary.eaten[macro]);
  const caption = t('home.ofTarget', { amount: formatQuantity('g', targetG) });

  return (
    <Row
      accessible
      role="group"
      aria-label={`${name} ${value} ${caption}`}
      gap={5}
      justify="center"
      isWrapping
      style={styles.macro}
    >
      <ProgressRing
        progress={summary.eaten[macro] / targetG}
        size={44}
        strokeWidth={5}
        color={macro}
      >
        <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.1}>
          {value}
        </AppText>
      </ProgressRing>
      <Column>
        <AppText variant="small" weight="semibold">
          {name}
        </AppText>
        <AppText variant="badge" weight="regular" color="textMuted">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}

export function TodayCard({
  onOpenInsights,
}: {
  onOpenInsights: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const summary = useDaySummary(useToday());

  return (
    <DarkCard style={styles.card}>
      <Row justify="space-between">
        <AppText role="heading" variant="section">
          {t('common.today')}
        </AppText>
        <Button
          label={t('home.insights')}
          icon="chart-bar"
          variant="outlined"
          isCompact
          onPress={onOpenInsights}
        />
      </Row>
      <Row gap={16}>
        <RemainingRing summary={summary} />
        <EnergyTerms summary={summary} />
      </Row>
      <Svg aria-hidden width="100%" height={24}>
        <Line
          x1={0}
          x2="100%"
          y1={12}
          y2={12}
          stroke={darkCardColors.outline}
          strokeDasharray="3 3"
        />
      </Svg>
      <Row gap={0} justify="space-between" align="flex-start">
        {MACROS.map(macro => (
          <MacroRing key={macro} macro={macro} summary={summary} />
        ))}
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingHorizontal: 14 },
  terms: { flex: 1 },
  macro: { flexShrink: 1 },
});
