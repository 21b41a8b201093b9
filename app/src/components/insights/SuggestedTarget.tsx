import {
  type ExpenditureEstimate,
  getNextSuggestionDate,
  PROFILE_ID,
  type RecordWrite,
  suggestTargets,
  type TargetSuggestion,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useToday } from '../../hooks/useClock';
import { useTargets } from '../../hooks/useDaySummaries';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Disclaimer } from '../Disclaimer';
import { Row } from '../layout/Stack';

type Props = { estimate: ExpenditureEstimate; weightKg: number };

function SuggestionText({ targets, goal, limit }: TargetSuggestion): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { weeklyRateKg } = useProfile();
  const energy = formatQuantity('energy', targets.kcal);
  return (
    <AppText variant="small">
      {t(`insights.suggestion.goals.${goal}`, {
        rate: formatQuantity('weight', weeklyRateKg, { decimalCount: 2 }),
        target: targets.adjustForActivity
          ? t('insights.suggestion.plusWorkouts', { energy })
          : energy,
      })}
      {limit && ` ${t(`insights.suggestion.limits.${limit}`)}`}
    </AppText>
  );
}

export function SuggestedTarget({ estimate, weightKg }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatQuantity, formatValue } = useFormat();
  const profile = useProfile();
  const today = useToday();
  const targets = useTargets(today);
  const writeRecords = useWriteRecords();
  const suggestion = suggestTargets({
    estimate,
    profile,
    targets,
    weightKg,
    today,
  });

  if (!suggestion) {
    const nextDate = getNextSuggestionDate(profile, today);
    return (
      <AppText variant="small">
        {t(
          nextDate > today
            ? 'insights.suggestion.answered'
            : 'insights.suggestion.unchanged',
          {
            energy: formatQuantity('energy', targets.kcal),
            date: formatDate(nextDate, 'dayMonth'),
          },
        )}
      </AppText>
    );
  }

  const answer: RecordWrite = {
    type: 'profile',
    id: PROFILE_ID,
    data: { ...profile, suggestionAnsweredOn: today },
  };
  const acceptSuggestion = (): boolean =>
    writeRecords(
      [answer, { type: 'targets', id: today, data: suggestion.targets }],
      {
        undoMessage: t('insights.suggestion.accepted', {
          energy: formatQuantity('energy', suggestion.targets.kcal),
        }),
      },
    );
  const declineSuggestion = (): boolean =>
    writeRecords([answer], { undoMessage: t('insights.suggestion.declined') });

  return (
    <>
      <SuggestionText {...suggestion} />
      <Row gap={10}>
        <Button
          label={t('insights.suggestion.accept', {
            energy: formatValue('energy', suggestion.targets.kcal),
          })}
          isCompact
          style={styles.button}
          onPress={acceptSuggestion}
        />
        <Button
          label={t('insights.suggestion.decline', {
            energy: formatValue('energy', targets.kcal),
          })}
          variant="outlined"
          isCompact
          style={styles.button}
          onPress={declineSuggestion}
        />
      </Row>
      <Disclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
