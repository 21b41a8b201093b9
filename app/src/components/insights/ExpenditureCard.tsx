import {
  type ExpenditureEstimate,
  REQUIRED_LOGGED_DAY_COUNT,
  REQUIRED_WEIGH_IN_COUNT,
  roundTo,
} from '@sorrel/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useExpenditureEstimate } from '../../hooks/insights/useExpenditureEstimate';
import { useWeightStatus } from '../../hooks/weight/useWeightHistory';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkCard } from '../Card';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';
import { ProgressBar } from '../progress/ProgressBar';
import { SuggestedTarget } from './SuggestedTarget';

type EstimateProps = { estimate: ExpenditureEstimate };
type RequirementProps = {
  name: 'loggedDays' | 'weighIns';
  count: number;
  requiredCount: number;
};

function PendingHeader({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12} align="flex-start">
      <Column flex={1} gap={4}>
        <AppText role="heading" variant="section">
          {t('insights.expenditure.pendingTitle')}
        </AppText>
        <AppText variant="small" color="textMuted">
          {message}
        </AppText>
      </Column>
      <Picture name="hourglass" size={44} />
    </Row>
  );
}

function Requirement({
  name,
  count,
  requiredCount,
}: RequirementProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column flex={1} gap={5}>
      <ProgressBar progress={count / requiredCount} color="primary" />
      <AppText variant="small" weight="semibold">
        {t(`insights.expenditure.missing.${name}`, {
          count: Math.max(0, requiredCount - count),
        })}
      </AppText>
    </Column>
  );
}

function PendingEstimate({ estimate }: EstimateProps): ReactNode {
  const { t } = useTranslation();
  const halfLoggedText = t('insights.expenditure.halfLogged', {
    count: estimate.halfLoggedDayCount,
  });
  return (
    <>
      <PendingHeader message={t('insights.expenditure.pendingMessage')} />
      <Row gap={14} align="flex-start">
        <Requirement
          name="loggedDays"
          count={estimate.loggedDayCount}
          requiredCount={REQUIRED_LOGGED_DAY_COUNT}
        />
        <Requirement
          name="weighIns"
          count={estimate.weighInCount}
          requiredCount={REQUIRED_WEIGH_IN_COUNT}
        />
      </Row>
      {estimate.halfLoggedDayCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {halfLoggedText}
        </AppText>
      )}
    </>
  );
}

function EstimateFigures({ estimate }: EstimateProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, getDisplay } = useFormat();
  const { convertToDisplay, unitLabel } = getDisplay('energy');
  const formatToTens = (kcal: number): string =>
    formatNumber(roundTo(convertToDisplay(kcal), -1));
  const { loggedDayCount, weighInCount, halfLoggedDayCount } = estimate;
  const workoutKcal = estimate.totalKcal - estimate.baseKcal;
  const sentences = [
    t('insights.expenditure.basis', { loggedDayCount, weighInCount }),
    roundTo(workoutKcal, -1) > 0 &&
      t('insights.expenditure.workouts', {
        energy: formatToTens(workoutKcal),
        unit: unitLabel,
      }),
    halfLoggedDayCount > 0 &&
      t('insights.expenditure.halfLogged', { count: halfLoggedDayCount }),
  ];

  return (
    <>
      <Row>
        <Column accessible flex={1}>
          <AppText variant="caption" color="textMuted">
            {t('insights.expenditure.title')}
          </AppText>
          <Row gap={6} align="baseline" isWrapping>
            <AppText variant="title">
              {formatToTens(estimate.totalKcal)}
            </AppText>
            <AppText variant="small" color="textMuted">
              {t('insights.expenditure.margin', {
                margin: formatToTens(estimate.marginKcal),
                unit: unitLabel,
              })}
            </AppText>
          </Row>
        </Column>
        <Picture name="fire" size={44} />
      </Row>
      <AppText variant="small" color="textMuted">
        {compact(sentences).join(' ')}
      </AppText>
    </>
  );
}

function Expenditure({ weightKg }: { weightKg: number }): ReactNode {
  const estimate = useExpenditureEstimate(weightKg);
  if (!estimate.hasEnoughData) {
    return <PendingEstimate estimate={estimate} />;
  }
  return (
    <>
      <EstimateFigures estimate={estimate} />
      <SuggestedTarget estimate={estimate} weightKg={weightKg} />
    </>
  );
}

export function ExpenditureCard({
  onLogWeight,
}: {
  onLogWeight: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const status = useWeightStatus();
  return (
    <DarkCard style={styles.card}>
      {status ? (
        // The fitted weight keeps a single low reading from counting as the goal reached.
        <Expenditure weightKg={status.rate?.endPoint.kg ?? status.latest.kg} />
      ) : (
        <>
          <PendingHeader message={t('insights.expenditure.noWeight')} />
          <Button
            label={t('weight.log')}
            icon="plus"
            isCompact
            onPress={onLogWeight}
          />
        </>
      )}
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
