import { projectGoalWeight } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useToday } from '../../hooks/useClock';
import { useWeightFormat } from '../../hooks/weight/useWeightFormat';
import type { WeightStatus } from '../../storage/weightHistory';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';
import { GoalWeightSheet } from './GoalWeightSheet';

type GoalDescription = { title: string; subtitle: string; isReached?: boolean };

function useGoalDescription({ latest, rate }: WeightStatus): GoalDescription {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatWeight } = useWeightFormat();
  const { goal, goalWeightKg } = useProfile();
  const today = useToday();

  if (goalWeightKg === null) {
    return {
      title: t('weight.goal.unset.title'),
      subtitle: t('weight.goal.unset.message'),
    };
  }
  const weight = formatWeight(goalWeightKg);
  const projection = projectGoalWeight({
    goal,
    goalWeightKg,
    latestKg: latest.kg,
    rate,
    today,
  });
  const subtitle =
    projection.state === 'projected'
      ? t('weight.goal.projected', {
          date: formatDate(projection.date, 'withYear'),
        })
      : t(`weight.goal.${projection.state}`);
  if (projection.state === 'reached') {
    return {
      title: t('weight.goal.reachedTitle', { weight }),
      subtitle,
      isReached: true,
    };
  }
  const remaining = formatWeight(Math.abs(latest.kg - goalWeightKg));
  return { title: t('weight.goal.remaining', { weight, remaining }), subtitle };
}

export function GoalWeightCard(status: WeightStatus): ReactNode {
  const { title, subtitle, isReached } = useGoalDescription(status);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Tile picture={isReached ? 'party' : 'target'} />}
          title={title}
          subtitle={subtitle}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <GoalWeightSheet
          latestKg={status.latest.kg}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
