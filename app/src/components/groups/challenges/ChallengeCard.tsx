import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type Challenge, listPreviewRows } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallengeText } from '../../../hooks/groups/useChallengeText';
import { useViewerId } from '../../../hooks/groups/useGroups';
import type { GroupsStackParams } from '../../../types/routes/groups.type';
import { Badge } from '../../Badge';
import { Card, DarkCard } from '../../Card';
import { Icon } from '../../Icon';
import { Column, Row } from '../../layout/Stack';
import { Touchable } from '../../Touchable';
import { ChallengeHeading } from './ChallengeHeading';
import { Leaderboard } from './Leaderboard';

type Props = { challenge: Challenge; isDark: boolean };

/** A challenge's summary, which opens its screen. */
export function ChallengeCard({ challenge, isDark }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<GroupsStackParams>>();
  const viewerId = useViewerId();
  const { result } = useChallengeText(challenge);
  const { id, groupId, state, target, hasJoined, leaderboard } = challenge;
  const Container = isDark ? DarkCard : Card;

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Challenge', { groupId, challengeId: id })
      }
    >
      <Container>
        <Column gap={10}>
          <ChallengeHeading
            challenge={challenge}
            titleVariant={isDark ? 'section' : 'label'}
            trailing={<Icon name="chevron-right" size={20} color="textMuted" />}
          />
          {state === 'active' && (
            <Leaderboard
              rows={listPreviewRows(leaderboard, viewerId)}
              target={target}
            />
          )}
          {result !== undefined && (
            <Row>
              <Badge label={result} tone="warning" picture="medal" />
            </Row>
          )}
          {state !== 'ended' && !hasJoined && (
            <Row>
              <Badge label={t('groups.challenge.openToJoin')} />
            </Row>
          )}
        </Column>
      </Container>
    </Touchable>
  );
}
