import type { Challenge } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallengeText } from '../../../hooks/groups/useChallengeText';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Column } from '../../layout/Stack';
import { Picture } from '../../Picture';

export function ChallengeResultCard({
  challenge,
}: {
  challenge: Challenge;
}): ReactNode {
  const { t } = useTranslation();
  const { result } = useChallengeText(challenge);
  const finisherCount = challenge.leaderboard.filter(
    row => row.count >= challenge.target,
  ).length;

  return (
    <Card>
      <Column align="center" gap={4}>
        <Picture name="medal" size={64} />
        <AppText role="heading" variant="heading" align="center">
          {result}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('groups.result.finishers', { count: finisherCount })}
        </AppText>
      </Column>
    </Card>
  );
}
