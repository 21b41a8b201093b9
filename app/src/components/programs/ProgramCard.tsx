import type { ProgramProgress, ProgramRecord } from '@sorrel/domain';
import { meanBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureName } from '../../assets/pictures.data';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';
import { DarkCard } from '../Card';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';
import { ProgressRing } from '../progress/ProgressRing';

type ProgressCardProps = {
  program: ProgramRecord;
  progress: ProgramProgress;
  hasName?: boolean;
};

const PICTURES_BY_PROGRAM_ID: Record<string, PictureName> = {
  'starter-home': 'seedling',
  'starter-dumbbells': 'biceps',
  'starter-gym': 'lifting',
};

export function getProgramPicture({ id }: ProgramRecord): PictureName {
  return PICTURES_BY_PROGRAM_ID[id] ?? 'clipboard';
}

/** For a program that is not followed. */
export function ProgramOverviewCard({
  program,
}: {
  program: ProgramRecord;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const durationMin = meanBy(program.days, day => day.template.durationMin);
  return (
    <DarkCard>
      <Row gap={16}>
        <Picture name={getProgramPicture(program)} size={72} />
        <Column flex={1}>
          <AppText variant="heading">
            {t('programs.weekCount', { count: program.weeks })}
          </AppText>
          <AppText variant="small" color="textMuted">
            {t('programs.sessionCount', { count: program.days.length })}
          </AppText>
          {durationMin > 0 && (
            <AppText variant="small" color="textMuted">
              {t('programs.sessionDuration', {
                duration: formatQuantity('minutes', durationMin),
              })}
            </AppText>
          )}
        </Column>
      </Row>
    </DarkCard>
  );
}

export function ProgramProgressCard({
  program,
  progress,
  hasName,
}: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { phase, currentWeek, doneCount, sessionCount, startDate, endDate } =
    progress;
  const doneShare = doneCount / Math.max(1, sessionCount);
  const title = {
    notStarted: t('programs.startsOn', {
      date: formatDate(startDate, 'dayShortMonth'),
    }),
    running: t('programs.weekOf', {
      week: currentWeek,
      weekCount: program.weeks,
    }),
    ended: t('programs.finished'),
  }[phase];

  return (
    <DarkCard>
      <Row gap={16}>
        <ProgressRing progress={doneShare} size={84} strokeWidth={8}>
          <AppText variant="section" maxFontSizeMultiplier={1.2}>
            {t('programs.percent', { percent: Math.round(doneShare * 100) })}
          </AppText>
        </ProgressRing>
        <Column flex={1}>
          {hasName && (
            <AppText variant="label" color="primary" numberOfLines={2}>
              {program.name}
            </AppText>
          )}
          <AppText variant="heading">{title}</AppText>
          <AppText variant="small" color="textMuted">
            {t('programs.doneCount', { doneCount, count: sessionCount })}
          </AppText>
          {phase !== 'ended' && (
            <AppText variant="small" color="textMuted">
              {t('programs.endsOn', { date: formatDate(endDate, 'dayMonth') })}
            </AppText>
          )}
        </Column>
      </Row>
    </DarkCard>
  );
}
