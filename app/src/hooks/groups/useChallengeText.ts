import {
  type Challenge,
  countChallengeDays,
  countDaysBetween,
  listWinners,
} from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { getMemberName } from '../../helpers/groupText.helper';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useToday } from '../useClock';
import { useViewerId } from './useGroups';

type ChallengeText = {
  /** "12 workouts in 28 days" */
  title: string;
  /** "16 days left · 4 taking part" */
  status: string;
  /** "Mika won", once the challenge has ended. */
  result: string | undefined;
};

export function useChallengeText(challenge: Challenge): ChallengeText {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const viewerId = useViewerId();
  const { type, target, start, end, state, leaderboard } = challenge;

  function formatTiming(): string {
    if (today < start) {
      return t('groups.challenge.startsIn', {
        count: countDaysBetween(today, start),
      });
    }
    return today > end
      ? t('groups.challenge.endedOn', {
          date: formatDate(end, 'dayShortMonth'),
        })
      : t('groups.challenge.daysLeft', {
          count: countChallengeDays({ start: today, end }),
        });
  }

  function formatResult(): string {
    const winners = listWinners(leaderboard);
    const [firstWinner] = winners;
    if (!firstWinner) {
      return t('groups.result.noWinner');
    }
    return winners.some(winner => winner.userId === viewerId)
      ? t('groups.result.viewerWon', { count: winners.length })
      : t('groups.result.memberWon', {
          count: winners.length,
          name: getMemberName(firstWinner, t),
        });
  }

  return {
    title: t(`groups.challengeTypes.${type}.title`, {
      count: target,
      days: t('groups.challenge.dayCount', {
        count: countChallengeDays(challenge),
      }),
    }),
    status: joinDetails(
      formatTiming(),
      t(
        state === 'ended'
          ? 'groups.challenge.tookPart'
          : 'groups.challenge.takingPart',
        { count: leaderboard.length },
      ),
    ),
    result: state === 'ended' ? formatResult() : undefined,
  };
}
