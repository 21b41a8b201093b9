import { getLocalDate, type Group, type GroupMember } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/FormatContext';
import { useProfile } from '../../../context/ProfileContext';
import { useApi } from '../../../context/SessionContext';
import {
  getMemberLabel,
  getMemberName,
} from '../../../helpers/groupText.helper';
import { useBlockMenuItem } from '../../../hooks/groups/useBlockMenuItem';
import { useConfirmedAction } from '../../../hooks/groups/useConfirmedAction';
import { useGroupMutation } from '../../../hooks/groups/useGroupMutation';
import { useIsOwner, useViewerId } from '../../../hooks/groups/useGroups';
import { removeMember, unblockMember } from '../../../services/groups.service';
import { Badge } from '../../Badge';
import { IconButton } from '../../IconButton';
import { ListRow } from '../../layout/ListRow';
import { type MenuItem, MenuSheet } from '../../overlays/MenuSheet';
import { MemberAvatar } from '../MemberAvatar';

type Props = { group: Group; member: GroupMember };

function MemberMenuSheet({
  group,
  member,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const isOwner = useIsOwner(group);
  const name = getMemberName(member, t);
  const blockItem = useBlockMenuItem(group.id, member);
  const unblocking = useGroupMutation({
    mutationFn: () => unblockMember(api, group.id, member.userId),
  });
  const removal = useConfirmedAction({
    ...t('groups.members.removeDialog', { returnObjects: true, name }),
    isDestructive: true,
    sendRequest: () => removeMember(api, group.id, member.userId),
  });

  const items: MenuItem[] = [
    member.isBlocked
      ? {
          label: t('groups.block.unblock', { name }),
          icon: 'account-check-outline',
          onPress: unblocking.mutate,
        }
      : blockItem,
  ];
  if (isOwner) {
    items.push({
      label: t('groups.members.remove'),
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: removal.startAction,
    });
  }
  return <MenuSheet title={name} items={items} onClose={onClose} />;
}

export function MemberRow({ group, member }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = useProfile();
  const viewerId = useViewerId();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const joinDate = getLocalDate(Date.parse(member.joinedAt), timeZone);

  return (
    <>
      <ListRow
        leading={<MemberAvatar member={member} size={42} />}
        title={getMemberLabel(member, viewerId, t)}
        badge={
          <>
            {member.role === 'owner' && (
              <Badge label={t('groups.members.owner')} />
            )}
            {member.isBlocked && (
              <Badge label={t('groups.members.blocked')} tone="neutral" />
            )}
          </>
        }
        subtitle={t('groups.members.joinedOn', {
          date: formatDate(joinDate, 'withYear'),
        })}
        trailing={
          member.userId !== viewerId && (
            <IconButton
              icon="dots-horizontal"
              variant="plain"
              size={36}
              label={t('groups.members.options', {
                name: getMemberName(member, t),
              })}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {isMenuOpen && (
        <MemberMenuSheet
          group={group}
          member={member}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
