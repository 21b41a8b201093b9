import { MAX_DISPLAY_NAME_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useOnboardingDraft();

  return (
    <OnboardingPage
      step="DisplayName"
      title={t('onboarding.displayName.title')}
      message={t('onboarding.displayName.message')}
      isAnswered={draft.displayName.trim() !== ''}
    >
      <TextField
        label={t('profile.displayName')}
        icon="account-outline"
        value={draft.displayName}
        onChangeText={displayName => updateDraft({ displayName })}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
      />
    </OnboardingPage>
  );
}
