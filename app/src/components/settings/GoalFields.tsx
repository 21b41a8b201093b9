import { type ActivityLevel, isWeightLossAllowed } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import type { ProfileDraft } from '../../hooks/settings/useProfileDraft';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { ListCard } from '../layout/ListCard';
import {
  ActivityLevelOptions,
  GoalOptions,
  type GoalSelection,
} from '../profile/ProfileOptions';
import { WeeklyRateOptions } from '../profile/WeeklyRateOptions';
import { ChoiceRow } from './ProfileFieldRow';

type Props = { draft: ProfileDraft };

function GoalRow({ draft }: Props): ReactNode {
  const { profile, weightKg, updateProfile } = draft;
  const { t } = useTranslation();

  return (
    <ChoiceRow<GoalSelection>
      icon="bullseye-arrow"
      title={t('settings.profile.goal')}
      valueText={t(`profile.goals.${profile.goal}.title`)}
      onChange={updateProfile}
      renderOptions={onSelect => (
        <GoalOptions
          selectedValue={profile}
          isLossAllowed={
            weightKg === undefined ||
            isWeightLossAllowed(weightKg, profile.heightCm)
          }
          onSelect={onSelect}
        />
      )}
    />
  );
}

export function GoalFields({ draft }: Props): ReactNode {
  const { profile, weightKg, updateProfile } = draft;
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const today = useToday();

  return (
    <ListCard>
      <GoalRow draft={draft} />
      {profile.goal !== 'keep' && weightKg !== undefined && (
        <ChoiceRow<number>
          icon="speedometer"
          title={t('settings.profile.weeklyRate')}
          valueText={t('profile.weeklyRate', {
            weight: formatQuantity('weight', profile.weeklyRateKg, {
              decimalCount: 2,
            }),
          })}
          onChange={weeklyRateKg => updateProfile({ weeklyRateKg })}
          renderOptions={onSelect => (
            <WeeklyRateOptions
              inputs={{ ...profile, weightKg }}
              today={today}
              onSelect={onSelect}
            />
          )}
        />
      )}
      <ChoiceRow<ActivityLevel>
        icon="walk"
        title={t('settings.profile.activityLevel')}
        valueText={t(`profile.activityLevels.${profile.activityLevel}.title`)}
        onChange={activityLevel => updateProfile({ activityLevel })}
        renderOptions={onSelect => (
          <>
            <AppText color="textMuted">
              {t('onboarding.activityLevel.message')}
            </AppText>
            <ActivityLevelOptions
              selectedValue={profile.activityLevel}
              onSelect={onSelect}
            />
          </>
        )}
      />
    </ListCard>
  );
}
