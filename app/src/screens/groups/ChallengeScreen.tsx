import { useNavigation } from '@react-navigation/native';
import type { Challenge, Group } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeDetails } from '../../components/groups/challenges/ChallengeDetails';
import { ChallengeResultCard } from '../../components/groups/challenges/ChallengeResultCard';
import {
  HiddenRowNotice,
  JoinChallengeButton,
  LeaveChallengeButton,
} from '../../components/groups/challenges/Participation';
import { MissingContentScreen } from '../../components/groups/MissingContentScreen';
import { StaleDataNotice } from '../../components/groups/QueryStates';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useChallenges } from '../../hooks/groups/useChallenges';
import { useGroups, useIsOwner } from '../../hooks/groups/useGroups';
import { useUndoableDeletion } from '../../hooks/groups/useUndoableDeletion';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { deleteChallenge } from '../../services/challenges.service';
import type { GroupsScreenProps } from '../../types/routes/groups.type';

type HeaderProps = { group: Group; challenge: Challenge };

function ChallengeHeader({ group, challenge }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner(group);
  const startDeletion = useUndoableDeletion({
    id: challenge.id,
    undoMessage: t('groups.challenge.deleted'),
    sendRequest: api => deleteChallenge(api, challenge),
  });

  function handleDeletePress(): void {
    // The second tap of a double tap would start a deletion that Undo does not cancel.
    if (navigation.isFocused()) {
      navigation.goBack();
      startDeletion();
    }
  }

  return (
    <ScreenHeader title={t('groups.challenge.title')}>
      {isOwner && (
        <IconButton
          icon="trash-can-outline"
          label={t('groups.challenge.delete')}
          onPress={handleDeletePress}
        />
      )}
    </ScreenHeader>
  );
}

export function ChallengeScreen({
  route,
}: GroupsScreenProps<'Challenge'>): ReactNode {
  const { groupId, challengeId } = route.params;
  const groupsQuery = useGroups();
  const challengesQuery = useChallenges(groupId);
  const refreshControl = useSyncRefreshControl();
  const group = groupsQuery.data?.find(({ id }) => id === groupId);
  const challenge = challengesQuery.data?.find(({ id }) => id === challengeId);

  if (!group) {
    return <MissingContentScreen subject="group" query={groupsQuery} />;
  }
  if (!challenge) {
    return <MissingContentScreen subject="challenge" query={challengesQuery} />;
  }
  const hasEnded = challenge.state === 'ended';

  return (
    <Screen
      refreshControl={refreshControl}
      header={<ChallengeHeader group={group} challenge={challenge} />}
      footer={
        !challenge.hasJoined &&
        !hasEnded && <JoinChallengeButton group={group} challenge={challenge} />
      }
    >
      <StaleDataNotice query={challengesQuery} />
      <HiddenRowNotice group={group} challenge={challenge} />
      {hasEnded && <ChallengeResultCard challenge={challenge} />}
      <ChallengeDetails challenge={challenge} />
      {challenge.hasJoined && <LeaveChallengeButton challenge={challenge} />}
    </Screen>
  );
}
