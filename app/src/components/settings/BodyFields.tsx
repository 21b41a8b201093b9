import { useNavigation } from '@react-navigation/native';
import type { Sex } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import type { ProfileDraft } from '../../hooks/settings/useProfileDraft';
import { useToday } from '../../hooks/useClock';
import type { HomeScreenProps } from '../../types/routes/main.type';
import { ListCard } from '../layout/ListCard';
import { BirthDateInput } from '../profile/BirthDateInput';
import { HeightInput } from '../profile/HeightInput';
import { SexOptions } from '../profile/ProfileOptions';
import { ChoiceRow, InputRow } from './ProfileFieldRow';
import { SettingsRow } from './SettingsRow';

export function BodyFields({ draft }: { draft: ProfileDraft }): ReactNode {
  const { profile, weightKg, updateProfile } = draft;
  const { t } = useTranslation();
  const navigation =
    useNavigation<HomeScreenProps<'SettingsStack'>['navigation']>();
  const { formatDate, formatQuantity } = useFormat();
  const today = useToday();

  return (
    <ListCard>
      <ChoiceRow<Sex>
        icon="gender-male-female"
        title={t('settings.profile.sex')}
        valueText={t(`profile.sexes.${profile.sex}`)}
        onChange={sex => updateProfile({ sex })}
        renderOptions={onSelect => (
          <SexOptions selectedValue={profile.sex} onSelect={onSelect} />
        )}
      />
      <InputRow
        icon="cake-variant-outline"
        title={t('settings.profile.birthDate')}
        value={profile.birthDate}
        valueText={formatDate(profile.birthDate, 'withYear')}
        onChange={birthDate => updateProfile({ birthDate })}
        renderInput={onInput => (
          <BirthDateInput
            initialDate={profile.birthDate}
            today={today}
            onChange={onInput}
          />
        )}
      />
      <InputRow
        icon="human-male-height"
        title={t('profile.quantities.height')}
        value={profile.heightCm}
        valueText={formatQuantity('height', profile.heightCm)}
        onChange={heightCm => updateProfile({ heightCm })}
        renderInput={onInput => (
          <HeightInput initialCm={profile.heightCm} onChange={onInput} />
        )}
      />
      <SettingsRow
        icon="scale-bathroom"
        title={t('profile.quantities.weight')}
        value={
          weightKg === undefined
            ? t('settings.profile.logWeight')
            : formatQuantity('weight', weightKg)
        }
        onPress={() => navigation.navigate('Weight', { isLoggingWeight: true })}
      />
    </ListCard>
  );
}
