import {
  ACTIVITY_LEVELS,
  type ActivityLevel,
  type Goal,
  GOALS,
  type Profile,
  type Sex,
  SEXES,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureName } from '../../assets/pictures.data';
import { OptionCard } from '../forms/OptionCard';
import { Notice } from '../states/Notice';

type Props<Value> = { selectedValue?: Value; onSelect: (value: Value) => void };

type GoalOptionsProps = {
  selectedValue?: Goal;
  isLossAllowed: boolean;
  onSelect: (selection: Pick<Profile, 'goal' | 'weeklyRateKg'>) => void;
};

const SEX_PICTURES: Record<Sex, PictureName> = { female: 'woman', male: 'man' };
const ACTIVITY_PICTURES: Record<ActivityLevel, PictureName> = {
  sedentary: 'couch',
  light: 'shoe',
  active: 'bicycle',
  very_active: 'fire',
};
const GOAL_PICTURES: Record<Goal, PictureName> = {
  lose: 'chartDown',
  keep: 'scales',
  gain: 'biceps',
};
const DEFAULT_WEEKLY_RATES_KG: Record<Goal, number> = {
  lose: 0.5,
  keep: 0,
  gain: 0.25,
};

export function SexOptions({ selectedValue, onSelect }: Props<Sex>): ReactNode {
  const { t } = useTranslation();
  return SEXES.map(sex => (
    <OptionCard
      key={sex}
      title={t(`profile.sexes.${sex}`)}
      picture={SEX_PICTURES[sex]}
      isSelected={sex === selectedValue}
      onPress={() => onSelect(sex)}
    />
  ));
}

export function ActivityLevelOptions({
  selectedValue,
  onSelect,
}: Props<ActivityLevel>): ReactNode {
  const { t } = useTranslation();
  return ACTIVITY_LEVELS.map(level => (
    <OptionCard
      key={level}
      title={t(`profile.activityLevels.${level}.title`)}
      description={t(`profile.activityLevels.${level}.description`)}
      picture={ACTIVITY_PICTURES[level]}
      isSelected={level === selectedValue}
      onPress={() => onSelect(level)}
    />
  ));
}

export function GoalOptions({
  selectedValue,
  isLossAllowed,
  onSelect,
}: GoalOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {GOALS.filter(goal => goal !== 'lose' || isLossAllowed).map(goal => (
        <OptionCard
          key={goal}
          title={t(`profile.goals.${goal}.title`)}
          description={t(`profile.goals.${goal}.description`)}
          picture={GOAL_PICTURES[goal]}
          isSelected={goal === selectedValue}
          onPress={() =>
            onSelect({ goal, weeklyRateKg: DEFAULT_WEEKLY_RATES_KG[goal] })
          }
        />
      ))}
      {!isLossAllowed && (
        <Notice
          tone="info"
          icon="heart-outline"
          message={t('profile.lossNotOffered')}
        />
      )}
    </>
  );
}
