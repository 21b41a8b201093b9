import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentForm } from '../../components/onboarding/ConsentForm';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useOnboardingDraft();

  return (
    <OnboardingPage
      step="Consent"
      title={t('onboarding.consent.title')}
      message={t('onboarding.consent.message')}
      isAnswered={draft.consent !== undefined}
    >
      <ConsentForm
        consent={draft.consent}
        onChange={consent => updateDraft({ consent })}
      />
    </OnboardingPage>
  );
}
