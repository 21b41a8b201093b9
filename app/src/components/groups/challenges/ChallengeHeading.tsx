import type { Challenge } from '@sorrel/domain';
import type { ReactNode } from 'react';
import type { TextVariant } from '../../../constants/typography';
import { useChallengeText } from '../../../hooks/groups/useChallengeText';
import { AppText } from '../../AppText';
import { Column, Row } from '../../layout/Stack';
import { Picture } from '../../Picture';

type Props = {
  challenge: Challenge;
  titleVariant?: TextVariant;
  trailing?: ReactNode;
};

export const CHALLENGE_PICTURES = {
  workouts: 'trophy',
  log_days: 'fire',
  water_days: 'water',
} as const;

export function ChallengeHeading({
  challenge,
  titleVariant = 'section',
  trailing,
}: Props): ReactNode {
  const { title, status } = useChallengeText(challenge);
  return (
    <Row gap={10}>
      <Picture name={CHALLENGE_PICTURES[challenge.type]} size={38} />
      <Column flex={1} gap={1}>
        <AppText variant={titleVariant}>{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {status}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}
