import type { ProgramSession } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../overlays/Sheet';
import { ExerciseSummaryList } from '../workouts/ExerciseSummaryList';
import { DayTile, WorkoutRow } from '../workouts/WorkoutRow';

type Props = { session: ProgramSession };

const STATUS_TONES = {
  done: 'primary',
  skipped: 'neutral',
  missed: 'warning',
} as const;

/** A session without a scheduled workout. It can be previewed, and started as a workout of its own. */
function TemplateRow({ session: { day, template, status } }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeWorkout } = useWorkoutFormat();
  const { startNewWorkout } = useStartWorkout();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  function startSession(): void {
    setIsPreviewOpen(false);
    startNewWorkout(template);
  }

  return (
    <>
      <ListRow
        leading={
          <DayTile
            caption={t('programs.day')}
            dayNumber={day}
            isMuted={status === 'skipped'}
          />
        }
        title={template.title}
        subtitle={describeWorkout(template)}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <Sheet
          title={template.title}
          onClose={() => setIsPreviewOpen(false)}
          footer={
            <Button
              label={t('programs.trySession')}
              icon="play"
              variant="tonal"
              onPress={startSession}
            />
          }
        >
          <ExerciseSummaryList exercises={template.exercises} />
        </Sheet>
      )}
    </>
  );
}

export function SessionRow({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { startPlannedWorkout } = useStartWorkout();
  const { workout, status } = session;

  if (!workout) {
    return <TemplateRow session={session} />;
  }
  if (status !== 'upcoming') {
    return (
      <WorkoutRow
        workout={workout}
        hasChevron={false}
        value={
          <Badge
            tone={STATUS_TONES[status]}
            label={t(`workouts.statuses.${status}`)}
          />
        }
      />
    );
  }
  return (
    <WorkoutRow
      workout={workout}
      trailing={
        workout.date === today && (
          <Button
            label={t(
              workout.state === 'in_progress'
                ? 'workouts.resume'
                : 'workouts.start',
            )}
            isCompact
            onPress={() => startPlannedWorkout(workout)}
          />
        )
      }
    />
  );
}
