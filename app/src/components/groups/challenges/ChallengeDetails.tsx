import type { Challenge } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GAP } from '../../../constants/layout';
import { useFormat } from '../../../context/FormatContext';
import { AppText } from '../../AppText';
import { DarkCard } from '../../Card';
import { FigureRow } from '../../layout/FigureRow';
import { ListCard } from '../../layout/ListCard';
import { ListRow } from '../../layout/ListRow';
import { Column } from '../../layout/Stack';
import { ChallengeHeading } from './ChallengeHeading';
import { Leaderboard } from './Leaderboard';

/** The whole leaderboard, the rule and the dates. */
export function ChallengeDetails({
  challenge,
}: {
  challenge: Challenge;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { type, target, start, end, leaderboard } = challenge;

  return (
    <>
      <DarkCard>
        <Column gap={GAP}>
          <ChallengeHeading challenge={challenge} />
          <Leaderboard rows={leaderboard} target={target} />
          {leaderboard.length === 0 && (
            <AppText variant="small" color="textMuted">
              {t('groups.challenge.emptyLeaderboard')}
            </AppText>
          )}
        </Column>
      </DarkCard>
      <ListCard>
        <ListRow
          title={t(`groups.challengeTypes.${type}.rule`)}
          subtitle={t('groups.challenge.automatic')}
        />
        <FigureRow
          label={t('groups.challenge.start')}
          value={formatDate(start, 'withYear')}
        />
        <FigureRow
          label={t('groups.challenge.end')}
          value={formatDate(end, 'withYear')}
        />
      </ListCard>
    </>
  );
}
