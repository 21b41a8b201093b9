import {
  isSameSlot,
  type ProgramDay,
  type ProgramSlot,
  setProgramDay,
} from '@sorrel/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkoutFormat } from '../../hooks/workouts/useWorkoutFormat';
import { IconButton } from '../IconButton';
import { ListRow } from '../layout/ListRow';
import { type MenuItem, MenuSheet } from '../overlays/MenuSheet';
import { DayTile } from '../workouts/WorkoutRow';
import { SessionEditor } from './SessionEditor';

export type ChangeDays = (days: ProgramDay[], undoMessage?: string) => void;
type Props = { slot: ProgramSlot; days: ProgramDay[]; onChange: ChangeDays };
type DayButtonProps = {
  slot: ProgramSlot;
  hasSession: boolean;
  onPress: () => void;
};
type MenuProps = Props & { onCreate: () => void; onClose: () => void };

const MAX_REUSABLE_SESSION_COUNT = 7;

function AddSessionMenu({
  slot,
  days,
  onChange,
  onCreate,
  onClose,
}: MenuProps): ReactNode {
  const { t } = useTranslation();
  const { describeWorkout } = useWorkoutFormat();
  const nearestDays = sortBy(days, [({ week }) => Math.abs(week - slot.week)]);
  const copyItems = uniqBy(nearestDays, ({ template }) => template.title)
    .slice(0, MAX_REUSABLE_SESSION_COUNT)
    .map(({ template }): MenuItem => ({
      label: t('programs.editor.copySession', { name: template.title }),
      description: describeWorkout(template),
      icon: 'content-copy',
      onPress: () => onChange(setProgramDay(days, slot, template)),
    }));

  return (
    <MenuSheet
      title={t('programs.slot', slot)}
      items={[
        {
          label: t('programs.editor.newSession'),
          icon: 'plus',
          onPress: onCreate,
        },
        ...copyItems,
      ]}
      onClose={onClose}
    />
  );
}

function DayButton({ slot, hasSession, onPress }: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={hasSession ? 'close' : 'plus'}
      variant={hasSession ? 'plain' : 'tonal'}
      size={36}
      label={t(
        hasSession
          ? 'programs.editor.removeSession'
          : 'programs.editor.addSession',
        slot,
      )}
      onPress={onPress}
    />
  );
}

export function ProgramDayRow(props: Props): ReactNode {
  const { t } = useTranslation();
  const { describeWorkout } = useWorkoutFormat();
  const [openSheet, setOpenSheet] = useState<'menu' | 'editor' | null>(null);
  const { slot, days, onChange } = props;
  const template = days.find(day => isSameSlot(day, slot))?.template;
  const openDay = (): void =>
    setOpenSheet(template || days.length === 0 ? 'editor' : 'menu');
  const clearDay = (): void =>
    onChange(
      setProgramDay(days, slot, null),
      t('programs.editor.sessionRemoved'),
    );

  return (
    <>
      <ListRow
        leading={
          <DayTile
            caption={t('programs.day')}
            dayNumber={slot.day}
            isMuted={!template}
          />
        }
        title={template?.title ?? t('workouts.today.restDay')}
        titleColor={template ? 'text' : 'textMuted'}
        subtitle={template && describeWorkout(template)}
        onPress={openDay}
        trailing={
          <DayButton
            slot={slot}
            hasSession={template !== undefined}
            onPress={template ? clearDay : openDay}
          />
        }
      />
      {openSheet === 'menu' && (
        <AddSessionMenu
          {...props}
          onCreate={() => setOpenSheet('editor')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'editor' && (
        <SessionEditor
          heading={t('programs.slot', slot)}
          template={template}
          onSave={saved => onChange(setProgramDay(days, slot, saved))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
