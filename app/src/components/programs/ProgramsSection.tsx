import { useNavigation } from '@react-navigation/native';
import { type ProgramRecord, STARTER_PROGRAMS } from '@sorrel/domain';
import { differenceBy, partition, sortBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useExerciseFinder } from '../../hooks/exercises/useExercises';
import {
  useProgram,
  useProgramSessions,
} from '../../hooks/programs/usePrograms';
import { useRecords } from '../../hooks/useRecords';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';
import { Button } from '../Button';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Tile } from '../Picture';
import { Touchable } from '../Touchable';
import { getProgramPicture, ProgramProgressCard } from './ProgramCard';

/** A program that needs more kinds of equipment than this is described as a gym program. */
const MAX_NAMED_EQUIPMENT_COUNT = 2;

function FollowedProgram({ program }: { program: ProgramRecord }): ReactNode {
  const navigation = useNavigation<WorkoutsNavigation>();
  const { progress } = useProgramSessions(useProgram(program.id) ?? program);
  return (
    progress && (
      <Touchable
        onPress={() =>
          navigation.navigate('Program', { programId: program.id })
        }
      >
        <ProgramProgressCard program={program} progress={progress} hasName />
      </Touchable>
    )
  );
}

function ProgramList({
  title,
  programs,
}: {
  title: string;
  programs: ProgramRecord[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<WorkoutsNavigation>();
  const findExercise = useExerciseFinder();
  if (programs.length === 0) {
    return null;
  }

  function describeEquipment({ days }: ProgramRecord): string {
    const exercises = days.flatMap(day => day.template.exercises);
    const equipment = uniq(
      exercises.flatMap(exercise => findExercise(exercise)?.equipment ?? []),
    );
    return equipment.length > MAX_NAMED_EQUIPMENT_COUNT
      ? t('programs.gym')
      : equipment.map(item => t(`exercises.equipment.${item}`)).join(', ') ||
          t('exercises.equipment.none');
  }

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {programs.map(program => (
          <ListRow
            key={program.id}
            leading={<Tile picture={getProgramPicture(program)} size={52} />}
            title={program.name}
            subtitle={joinDetails(
              describeEquipment(program),
              t('programs.weekCount', { count: program.weeks }),
              t('programs.sessionCount', { count: program.days.length }),
            )}
            onPress={() =>
              navigation.navigate('Program', { programId: program.id })
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function ProgramsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<WorkoutsNavigation>();
  const programs = sortBy(useRecords('program'), ['name']);
  const [followedPrograms, otherPrograms] = partition(
    programs,
    program => program.startDate !== null,
  );

  return (
    <>
      {followedPrograms.map(program => (
        <FollowedProgram key={program.id} program={program} />
      ))}
      <ProgramList title={t('programs.own')} programs={otherPrograms} />
      <ProgramList
        title={t('programs.starters')}
        programs={differenceBy(STARTER_PROGRAMS, programs, ({ id }) => id)}
      />
      <Button
        label={t('programs.create')}
        icon="plus"
        variant="tonal"
        onPress={() =>
          navigation.navigate('ProgramEditor', { programId: createUuid() })
        }
      />
    </>
  );
}
