import {
  addDays,
  type CoachRequest,
  RECOVERY_DAY_COUNT,
  selectCoachCandidates,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import { useExerciseFormat } from '../../hooks/exercises/useExerciseFormat';
import { useToday } from '../../hooks/useClock';
import { useWorkouts } from '../../hooks/workouts/useWorkouts';
import { AppText } from '../AppText';
import { DarkCard } from '../Card';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';

/** Applies the server's own rule to say which muscle groups will rest. */
export function CoachIntroCard({
  request,
}: {
  request: CoachRequest;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMuscleGroups } = useExerciseFormat();
  const { units } = useProfile();
  const today = useToday();
  const history = useWorkouts({
    state: 'done',
    start: addDays(today, -RECOVERY_DAY_COUNT),
    end: today,
    isNewestFirst: true,
  });
  const { restingGroups } = selectCoachCandidates({
    request,
    today,
    history,
    weightUnit: units.weight,
  });

  return (
    <DarkCard>
      <Row gap={12}>
        <Picture name="sparkles" size={46} />
        <Column flex={1}>
          <AppText variant="section">{t('coach.intro.title')}</AppText>
          <AppText variant="small" color="textMuted">
            {restingGroups.length > 0
              ? t('coach.intro.resting', {
                  groups: formatMuscleGroups(restingGroups).toLowerCase(),
                })
              : t('coach.intro.message')}
          </AppText>
        </Column>
      </Row>
    </DarkCard>
  );
}
