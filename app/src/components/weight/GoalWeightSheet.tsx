import { findGoalWeightIssue } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useWeightField } from '../../hooks/weight/useWeightField';
import { useWeightFormat } from '../../hooks/weight/useWeightFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Stepper } from '../forms/Stepper';
import { Sheet } from '../overlays/Sheet';

type Props = { latestKg: number; onClose: () => void };

const WEIGHT_STEP = 0.5;

export function GoalWeightSheet({ latestKg, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useWeightFormat();
  const profile = useProfile();
  const saveSettings = useSaveSettings();
  const field = useWeightField(profile.goalWeightKg ?? latestKg, WEIGHT_STEP);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { kg } = field;
  const issue =
    kg === undefined ? null : findGoalWeightIssue(profile, kg, latestKg);
  const message = issue
    ? t(`weight.goal.issues.${issue}`, { weight: formatWeight(latestKg) })
    : field.error;

  function saveGoal(goalWeightKg: number | null, undoMessage?: string): void {
    if (saveSettings({ profile: { goalWeightKg }, undoMessage })) {
      onClose();
    }
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (kg === profile.goalWeightKg) {
      onClose();
    } else if (kg !== undefined && !issue) {
      saveGoal(kg);
    }
  }

  return (
    <Sheet
      title={t('weight.goal.title')}
      isDirty={field.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Stepper
        {...field.stepperProps}
        label={t('weight.goal.title')}
        error={isSubmitted ? message : undefined}
        onSubmitEditing={submitForm}
      />
      <AppText variant="small" color="textMuted" align="center">
        {t('weight.goal.explanation')}
      </AppText>
      {profile.goalWeightKg !== null && (
        <Button
          label={t('weight.goal.remove')}
          variant="dangerText"
          isCompact
          onPress={() => saveGoal(null, t('weight.goal.removed'))}
        />
      )}
    </Sheet>
  );
}
