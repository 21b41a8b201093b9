import { useNavigation } from '@react-navigation/native';
import type { LocalDate, Workout } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import { usePlanWorkout } from '../../hooks/workouts/usePlanWorkout';
import type { WorkoutRecord } from '../../storage/workoutQueries';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';
import { IconButton } from '../IconButton';
import { CalendarSheet } from '../overlays/CalendarSheet';
import { MenuSheet } from '../overlays/MenuSheet';

type Props = { workout: WorkoutRecord };
type SheetProps = Props & { onClose: () => void };
type WorkoutAction = keyof typeof ACTION_ICONS;

const ACTION_ICONS = {
  reschedule: 'calendar-arrow-right',
  markDone: 'check-circle-outline',
  planAgain: 'repeat',
  skip: 'skip-next-outline',
  delete: 'trash-can-outline',
} as const;

const ACTIONS_BY_STATE: Record<Workout['state'], WorkoutAction[]> = {
  planned: ['reschedule', 'markDone', 'planAgain', 'skip', 'delete'],
  in_progress: ['planAgain'],
  done: ['planAgain', 'delete'],
  skipped: ['reschedule', 'markDone', 'delete'],
};

function RescheduleSheet({ workout, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const writeRecords = useWriteRecords();

  function rescheduleWorkout(date: LocalDate): void {
    writeRecords(
      [
        {
          type: 'workout',
          id: workout.id,
          data: { ...workout, state: 'planned', date },
        },
      ],
      {
        undoMessage: t('workouts.rescheduled', {
          date: formatDate(date, 'full'),
        }),
      },
    );
  }

  return (
    <CalendarSheet
      title={t('workouts.actions.reschedule')}
      selectedDate={workout.date < today ? today : workout.date}
      range={{ start: today }}
      onSelect={rescheduleWorkout}
      onClose={onClose}
    />
  );
}

function ActionsSheet({
  workout,
  onReschedule,
  onClose,
}: SheetProps & { onReschedule: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<WorkoutsNavigation>();
  const today = useToday();
  const planWorkout = usePlanWorkout();
  const writeRecords = useWriteRecords();

  function writeAndLeave(data: Workout | null, undoMessage: string): void {
    if (
      writeRecords([{ type: 'workout', id: workout.id, data }], { undoMessage })
    ) {
      navigation.goBack();
    }
  }

  const handlers: Record<WorkoutAction, () => void> = {
    reschedule: onReschedule,
    markDone: () =>
      navigation.navigate('WorkoutEditor', {
        mode: 'log',
        workoutId: workout.id,
        workout: {
          ...workout,
          state: 'done',
          date: workout.date > today ? today : workout.date,
        },
      }),
    planAgain: () => planWorkout(workout),
    skip: () =>
      writeAndLeave(
        { ...workout, state: 'skipped' },
        t('workouts.skippedCount', { count: 1 }),
      ),
    delete: () =>
      writeAndLeave(null, t('workouts.deleted', { name: workout.title })),
  };

  return (
    <MenuSheet
      title={workout.title}
      onClose={onClose}
      items={ACTIONS_BY_STATE[workout.state].map(action => ({
        label: t(`workouts.actions.${action}`),
        icon: ACTION_ICONS[action],
        isDestructive: action === 'delete',
        onPress: handlers[action],
      }))}
    />
  );
}

export function WorkoutMenu({ workout }: Props): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'reschedule' | null>(
    null,
  );
  const sheetProps = { workout, onClose: () => setOpenSheet(null) };
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('workouts.options', { name: workout.title })}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionsSheet
          {...sheetProps}
          onReschedule={() => setOpenSheet('reschedule')}
        />
      )}
      {openSheet === 'reschedule' && <RescheduleSheet {...sheetProps} />}
    </>
  );
}
