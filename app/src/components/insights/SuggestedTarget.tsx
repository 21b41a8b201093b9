import {
  type ExpenditureEstimate,
  getNextSuggestionDate,
  suggestTargets,
  type Targets,
  type TargetSuggestion,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useToday } from '../../hooks/useClock';
import { useTargets } from '../../hooks/useDaySummaries';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Disclaimer } from '../Disclaimer';
import { Row } from '../layout/Stack';

type Props = { estimate: ExpenditureEstimate; weightKg: number };
type AnswerProps = { suggestion: TargetSuggestion; targets: Targets };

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

function AnswerButtons({ suggestion, targets }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatValue } = useFormat();
  const saveSettings = useSaveSettings();
  const profile = { suggestionAnsweredOn: useToday() };

  const acceptSuggestion = (): boolean =>
    saveSettings({
      profile,
      targets: suggestion.targets,
      undoMessage: t('insights.suggestion.accepted', {
        energy: formatQuantity('energy', suggestion.targets.kcal),
      }),
    });
  const declineSuggestion = (): boolean =>
    saveSettings({ profile, undoMessage: t('insights.suggestion.declined') });

  return (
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
  );
}

export function SuggestedTarget({ estimate, weightKg }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const profile = useProfile();
  const today = useToday();
  const targets = useTargets(today);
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

  return (
    <>
      <SuggestionText {...suggestion} />
      <AnswerButtons suggestion={suggestion} targets={targets} />
      <Disclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
