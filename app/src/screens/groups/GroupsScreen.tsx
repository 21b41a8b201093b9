import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GroupCard } from '../../components/groups/GroupCard';
import {
  QueryFallback,
  StaleDataNotice,
} from '../../components/groups/QueryStates';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Tile } from '../../components/Picture';
import { EmptyState } from '../../components/states/EmptyState';
import { useGroups } from '../../hooks/groups/useGroups';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import type { GroupsScreenProps } from '../../types/routes/groups.type';

type AddGroupProps = { onCreate: () => void; onJoin: () => void };

function EmptyGroups({ onCreate, onJoin }: AddGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="handshake"
      title={t('groups.list.empty.title')}
      message={t('groups.list.empty.message')}
    >
      <Button label={t('groups.create.title')} icon="plus" onPress={onCreate} />
      <Button label={t('groups.join.title')} variant="text" onPress={onJoin} />
    </EmptyState>
  );
}

function AddGroupCard({ onCreate, onJoin }: AddGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<Tile icon="plus" />}
        title={t('groups.create.title')}
        subtitle={t('groups.create.description')}
        onPress={onCreate}
      />
      <ListRow
        leading={<Tile icon="key-outline" />}
        title={t('groups.join.title')}
        subtitle={t('groups.join.description')}
        onPress={onJoin}
      />
    </ListCard>
  );
}

export function GroupsScreen({
  navigation,
}: GroupsScreenProps<'Groups'>): ReactNode {
  const { t } = useTranslation();
  const query = useGroups();
  const refreshControl = useSyncRefreshControl();
  const groups = query.data ?? [];
  const AddGroupActions = groups.length > 0 ? AddGroupCard : EmptyGroups;

  return (
    <Screen
      hasTabBar
      refreshControl={refreshControl}
      header={<ScreenHeader title={t('groups.title')} leading="none" />}
    >
      <StaleDataNotice query={query} />
      {groups.map(group => (
        <GroupCard
          key={group.id}
          group={group}
          onPress={() => navigation.navigate('Group', { groupId: group.id })}
        />
      ))}
      {query.data ? (
        <AddGroupActions
          onCreate={() => navigation.navigate('CreateGroup')}
          onJoin={() => navigation.navigate('JoinGroup')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
