import {
  ACTIVITY_LEVELS,
  type ActivityLevel,
  getDefaultWeeklyRateKg,
  type Goal,
  GOALS,
  type Profile,
  type Sex,
  SEXES,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureName } from '../../assets/pictures.data';
import { useFormat } from '../../context/FormatContext';
import { OptionCard } from '../forms/OptionCard';
import { Notice } from '../states/Notice';

type Props<Value> = { selectedValue?: Value; onSelect: (value: Value) => void };

export type GoalSelection = Pick<Profile, 'goal' | 'weeklyRateKg'>;
type GoalOptionsProps = Props<GoalSelection> & { isLossAllowed: boolean };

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
  const { units } = useFormat();
  const getWeeklyRateKg = (goal: Goal): number =>
    goal === selectedValue?.goal
      ? selectedValue.weeklyRateKg
      : getDefaultWeeklyRateKg(goal, units.weight);
  return (
    <>
      {GOALS.filter(goal => goal !== 'lose' || isLossAllowed).map(goal => (
        <OptionCard
          key={goal}
          title={t(`profile.goals.${goal}.title`)}
          description={t(`profile.goals.${goal}.description`)}
          picture={GOAL_PICTURES[goal]}
          isSelected={goal === selectedValue?.goal}
          onPress={() =>
            onSelect({ goal, weeklyRateKg: getWeeklyRateKg(goal) })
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
