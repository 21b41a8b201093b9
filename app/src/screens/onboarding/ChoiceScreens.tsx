import { isWeightLossAllowed } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import {
  ActivityLevelOptions,
  GoalOptions,
  SexOptions,
} from '../../components/profile/ProfileOptions';
import { WeeklyRateOptions } from '../../components/profile/WeeklyRateOptions';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function SexScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useOnboardingDraft();
  return (
    <OnboardingPage
      step="Sex"
      title={t('onboarding.sex.title')}
      message={t('onboarding.sex.message')}
      isAnswered={draft.sex !== undefined}
    >
      <SexOptions
        selectedValue={draft.sex}
        onSelect={sex => updateDraft({ sex })}
      />
    </OnboardingPage>
  );
}

export function ActivityLevelScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useOnboardingDraft();
  return (
    <OnboardingPage
      step="ActivityLevel"
      title={t('onboarding.activityLevel.title')}
      message={t('onboarding.activityLevel.message')}
      isAnswered={draft.activityLevel !== undefined}
    >
      <ActivityLevelOptions
        selectedValue={draft.activityLevel}
        onSelect={activityLevel => updateDraft({ activityLevel })}
      />
    </OnboardingPage>
  );
}

export function GoalScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft, targetInputs, updateDraft } = useOnboardingDraft();
  const isLossAllowed =
    draft.weightKg !== undefined &&
    draft.heightCm !== undefined &&
    isWeightLossAllowed(draft.weightKg, draft.heightCm);
  const selectedGoal =
    draft.goal === 'lose' && !isLossAllowed ? undefined : targetInputs;

  return (
    <OnboardingPage
      step="Goal"
      title={t('onboarding.goal.title')}
      message={t('onboarding.goal.message')}
      isAnswered={selectedGoal !== undefined}
    >
      <GoalOptions
        selectedValue={selectedGoal}
        isLossAllowed={isLossAllowed}
        onSelect={updateDraft}
      />
    </OnboardingPage>
  );
}

export function WeeklyRateScreen(): ReactNode {
  const { t } = useTranslation();
  const { targetInputs, updateDraft, today } = useOnboardingDraft();
  return (
    <OnboardingPage
      step="WeeklyRate"
      title={t('onboarding.weeklyRate.title')}
      message={t('onboarding.weeklyRate.message')}
      isAnswered
    >
      {targetInputs && (
        <WeeklyRateOptions
          inputs={targetInputs}
          today={today}
          onSelect={weeklyRateKg => updateDraft({ weeklyRateKg })}
        />
      )}
    </OnboardingPage>
  );
}
