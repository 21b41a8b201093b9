import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { BirthDateInput } from '../../components/profile/BirthDateInput';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function BirthDateScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft, today } = useOnboardingDraft();

  return (
    <OnboardingPage
      step="BirthDate"
      title={t('onboarding.birthDate.title')}
      message={t('onboarding.birthDate.message')}
      isAnswered={draft.birthDate !== undefined}
    >
      <BirthDateInput
        initialDate={draft.birthDate}
        today={today}
        onChange={birthDate => updateDraft({ birthDate })}
      />
    </OnboardingPage>
  );
}
