import { useNavigation } from '@react-navigation/native';
import type { ProgramRecord } from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useProgramActions } from '../../hooks/programs/useProgramActions';
import { findStarterProgram } from '../../hooks/programs/usePrograms';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import { Button } from '../Button';

type Props = { program: ProgramRecord };

function StopButton({ program }: Props): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { stopProgram } = useProgramActions(program);

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('programs.stop.title'),
      message: t('programs.stop.message'),
      confirmLabel: t('programs.stop.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      stopProgram();
    }
  }

  return (
    <Button
      label={t('programs.stop.label')}
      variant="dangerText"
      onPress={handlePress}
    />
  );
}

/** Stops a followed program, deletes one of the user's own, or restores an edited starter program. */
export function RemoveProgramButton({ program }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useWriteRecords();
  const { id, name, runCount } = program;
  const starter = findStarterProgram(id);

  function deleteProgram(): void {
    if (
      writeRecords([{ type: 'program', id, data: null }], {
        undoMessage: t('workouts.deleted', { name }),
      })
    ) {
      navigation.goBack();
    }
  }

  if (program.startDate !== null) {
    return <StopButton program={program} />;
  }
  if (!starter) {
    return (
      <Button
        label={t('programs.delete')}
        variant="dangerText"
        onPress={deleteProgram}
      />
    );
  }
  // The record stays, because `runCount` keeps the next run's workout ids apart from earlier ones.
  return (
    !isEqual(program.days, starter.days) && (
      <Button
        label={t('programs.restore')}
        variant="dangerText"
        onPress={() =>
          writeRecords(
            [{ type: 'program', id, data: { ...starter, runCount } }],
            { undoMessage: t('programs.restored') },
          )
        }
      />
    )
  );
}
