import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { MAX_DISPLAY_NAME_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import type { OnboardingStackParams } from '../../types/routes/start.type';

export function DisplayNameScreen({
  navigation,
}: NativeStackScreenProps<OnboardingStackParams, 'DisplayName'>): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useOnboardingDraft();
  const isAnswered = draft.displayName.trim() !== '';

  return (
    <OnboardingPage
      step="DisplayName"
      title={t('onboarding.displayName.title')}
      message={t('onboarding.displayName.message')}
      isAnswered={isAnswered}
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
        enterKeyHint="next"
        onSubmitEditing={() => isAnswered && navigation.navigate('Sex')}
      />
    </OnboardingPage>
  );
}
