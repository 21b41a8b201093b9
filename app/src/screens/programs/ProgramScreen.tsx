import type { ProgramRecord, ProgramSession } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Tile } from '../../components/Picture';
import { FollowButton } from '../../components/programs/FollowButton';
import {
  ProgramOverviewCard,
  ProgramProgressCard,
} from '../../components/programs/ProgramCard';
import { ProgramGrid } from '../../components/programs/ProgramGrid';
import { RemoveProgramButton } from '../../components/programs/RemoveProgramButton';
import { SessionRow } from '../../components/programs/SessionRow';
import { WeekHeader } from '../../components/programs/WeekHeader';
import { MissingRecordScreen } from '../../components/workouts/MissingRecordScreen';
import {
  useProgram,
  useProgramSessions,
} from '../../hooks/programs/usePrograms';
import type { WorkoutsScreenProps } from '../../types/routes/workouts.type';

function SessionList({
  sessions,
  week,
}: {
  sessions: ProgramSession[];
  week: number;
}): ReactNode {
  const { t } = useTranslation();
  const weekSessions = sessions.filter(session => session.week === week);
  return (
    <ListCard>
      {weekSessions.length === 0 && (
        <ListRow
          leading={<Tile picture="couch" />}
          title={t('programs.restWeek')}
        />
      )}
      {weekSessions.map(session => (
        <SessionRow key={session.day} session={session} />
      ))}
    </ListCard>
  );
}

function ProgramContent({
  program,
  onEdit,
}: {
  program: ProgramRecord;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { sessions, progress } = useProgramSessions(program);
  const [selectedWeek, setSelectedWeek] = useState<number | null>(null);
  const week = Math.min(
    selectedWeek ?? progress?.currentWeek ?? 1,
    program.weeks,
  );
  const isCurrentWeek =
    progress?.phase === 'running' && progress.currentWeek === week;

  return (
    <Screen
      header={
        <ScreenHeader title={program.name}>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={onEdit}
          />
        </ScreenHeader>
      }
      footer={
        (!progress || progress.phase === 'ended') && (
          <FollowButton program={program} />
        )
      }
    >
      {progress ? (
        <ProgramProgressCard program={program} progress={progress} />
      ) : (
        <ProgramOverviewCard program={program} />
      )}
      <ProgramGrid
        program={program}
        sessions={sessions}
        selectedWeek={week}
        onSelectWeek={setSelectedWeek}
      />
      <WeekHeader
        title={
          isCurrentWeek ? t('workouts.thisWeek') : t('programs.week', { week })
        }
        week={week}
        weekCount={program.weeks}
        onSelectWeek={setSelectedWeek}
      />
      <SessionList sessions={sessions} week={week} />
      <RemoveProgramButton program={program} />
    </Screen>
  );
}

export function ProgramScreen({
  navigation,
  route,
}: WorkoutsScreenProps<'Program'>): ReactNode {
  const { t } = useTranslation();
  const program = useProgram(route.params.programId);
  return program ? (
    <ProgramContent
      program={program}
      onEdit={() => navigation.navigate('ProgramEditor', route.params)}
    />
  ) : (
    <MissingRecordScreen title={t('programs.missing')} />
  );
}
