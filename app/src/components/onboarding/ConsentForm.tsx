import { useNavigation } from '@react-navigation/native';
import { type Consent, createConsent } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { OptionCard } from '../forms/OptionCard';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';

type Props = {
  consent: Consent | undefined;
  onChange: (consent: Consent | undefined) => void;
};

const ASSURANCES = [
  { key: 'location', picture: 'globe' },
  { key: 'privacy', picture: 'lock' },
  { key: 'control', picture: 'key' },
] as const;

export function ConsentForm({ consent, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useDependencies();

  return (
    <>
      <OptionCard
        role="checkbox"
        title={t('onboarding.consent.agree')}
        description={t('onboarding.consent.statement')}
        isSelected={consent !== undefined}
        onPress={() =>
          onChange(consent ? undefined : createConsent(clock.getNowMs()))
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
    </>
  );
}
