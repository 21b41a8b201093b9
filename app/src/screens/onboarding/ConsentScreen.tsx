import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '../../components/forms/OptionCard';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { Tile } from '../../components/Picture';
import { useDependencies } from '../../context/AppContext';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

const ASSURANCES = [
  { key: 'location', picture: 'globe' },
  { key: 'privacy', picture: 'lock' },
  { key: 'control', picture: 'key' },
] as const;

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const { draft, updateDraft } = useOnboardingDraft();
  const hasConsented = draft.consentedAt !== undefined;

  return (
    <OnboardingPage
      step="Consent"
      title={t('onboarding.consent.title')}
      message={t('onboarding.consent.message')}
      isAnswered={hasConsented}
    >
      <OptionCard
        role="checkbox"
        title={t('onboarding.consent.agree')}
        description={t('onboarding.consent.statement')}
        isSelected={hasConsented}
        onPress={() =>
          updateDraft({
            consentedAt: hasConsented
              ? undefined
              : new Date(clock.getNowMs()).toISOString(),
          })
        }
      />
      <ListCard>
        {ASSURANCES.map(({ key, picture }) => (
          <ListRow
            key={key}
            leading={<Tile picture={picture} />}
            title={t(`onboarding.consent.${key}.title`)}
            subtitle={t(`onboarding.consent.${key}.message`)}
          />
        ))}
        <ListRow
          leading={<Tile picture="book" />}
          title={t('onboarding.consent.readNotice')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </ListCard>
    </OnboardingPage>
  );
}
