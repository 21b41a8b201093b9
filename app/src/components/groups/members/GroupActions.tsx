import type { Group } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberName } from '../../../helpers/groupText.helper';
import { useConfirmedAction } from '../../../hooks/groups/useConfirmedAction';
import { useIsOwner } from '../../../hooks/groups/useGroups';
import { leaveGroup } from '../../../services/groups.service';
import { Button } from '../../Button';
import { Column } from '../../layout/Stack';
import { RenameGroupSheet } from './RenameGroupSheet';

type Props = { group: Group; onLeft: () => void };

export function GroupActions({ group, onLeft }: Props): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(group);
  const [isRenaming, setIsRenaming] = useState(false);

  function getLeaveMessage(): string {
    const nextOwner = group.members.find(member => member.role !== 'owner');
    if (!nextOwner) {
      return t('groups.leave.lastMemberMessage');
    }
    return isOwner
      ? t('groups.leave.ownerMessage', { name: getMemberName(nextOwner, t) })
      : t('groups.leave.memberMessage');
  }

  const departure = useConfirmedAction({
    title: t('groups.leave.title', { name: group.name }),
    message: getLeaveMessage(),
    confirmLabel: t('groups.leave.confirm'),
    isDestructive: true,
    sendRequest: api => leaveGroup(api, group.id),
    onSuccess: onLeft,
  });

  return (
    <Column gap={4}>
      {isOwner && (
        <Button
          label={t('groups.rename')}
          icon="pencil-outline"
          variant="outlined"
          onPress={() => setIsRenaming(true)}
        />
      )}
      <Button
        label={t('groups.leave.action')}
        icon="logout"
        variant="dangerText"
        isLoading={departure.isPending}
        onPress={departure.startAction}
      />
      {isRenaming && (
        <RenameGroupSheet group={group} onClose={() => setIsRenaming(false)} />
      )}
    </Column>
  );
}
