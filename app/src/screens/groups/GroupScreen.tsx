import type { FlashListRef } from '@shopify/flash-list';
import type { FeedItem, Group } from '@sorrel/domain';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChallengesTab } from '../../components/groups/challenges/ChallengesTab';
import { FeedTab } from '../../components/groups/feed/FeedTab';
import { PostComposer } from '../../components/groups/feed/PostComposer';
import {
  GroupHeader,
  type GroupTab,
} from '../../components/groups/GroupHeader';
import { InviteSheet } from '../../components/groups/InviteSheet';
import { MembersTab } from '../../components/groups/members/MembersTab';
import { MissingContentScreen } from '../../components/groups/MissingContentScreen';
import { Screen } from '../../components/layout/Screen';
import { useGroups, useIsOwner } from '../../hooks/groups/useGroups';
import { usePostDraft } from '../../hooks/groups/usePostDraft';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { GroupsScreenProps } from '../../types/routes/groups.type';

type ContentProps = { group: Group; onCreateChallenge: () => void };

function GroupContent({ group, onCreateChallenge }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(group);
  const [selectedTab, setSelectedTab] = useState<GroupTab>('feed');
  const [isInviting, setIsInviting] = useState(false);
  const feedRef = useRef<FlashListRef<FeedItem>>(null);
  const draft = usePostDraft(group.id, () => feedRef.current?.scrollToTop());
  const leaveScreen = useLeaveGuard(draft.text.trim() !== '');

  const footers = {
    feed: <PostComposer draft={draft} />,
    challenges: isOwner && (
      <Button
        label={t('groups.createChallenge.title')}
        icon="plus"
        onPress={onCreateChallenge}
      />
    ),
    members: null,
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <GroupHeader
          name={group.name}
          selectedTab={selectedTab}
          onSelectTab={setSelectedTab}
          onInvite={() => setIsInviting(true)}
        />
      }
      footer={footers[selectedTab]}
      hasFooterBar={selectedTab === 'feed'}
    >
      {selectedTab === 'feed' && (
        <FeedTab
          group={group}
          listRef={feedRef}
          onInvite={() => setIsInviting(true)}
          onChangeSharing={() => setSelectedTab('members')}
        />
      )}
      {selectedTab === 'challenges' && <ChallengesTab group={group} />}
      {selectedTab === 'members' && (
        <MembersTab group={group} onLeft={() => leaveScreen()} />
      )}
      {isInviting && (
        <InviteSheet group={group} onClose={() => setIsInviting(false)} />
      )}
    </Screen>
  );
}

export function GroupScreen({
  navigation,
  route,
}: GroupsScreenProps<'Group'>): ReactNode {
  const query = useGroups();
  const group = query.data?.find(({ id }) => id === route.params.groupId);
  if (!group) {
    return <MissingContentScreen subject="group" query={query} />;
  }
  return (
    <GroupContent
      group={group}
      onCreateChallenge={() =>
        navigation.navigate('CreateChallenge', route.params)
      }
    />
  );
}
