import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import {
  getMemberName,
  type NamedMember,
} from '../../helpers/groupText.helper';
import { blockMember } from '../../services/groups.service';
import { useConfirmedAction } from './useConfirmedAction';

export function useBlockMenuItem(
  groupId: string,
  member: NamedMember,
): MenuItem {
  const { t } = useTranslation();
  const name = getMemberName(member, t);
  const { startAction } = useConfirmedAction({
    title: t('groups.block.title', { name }),
    message: t('groups.block.message'),
    confirmLabel: t('groups.block.confirm'),
    isDestructive: true,
    sendRequest: api => blockMember(api, groupId, member.userId),
  });
  return {
    label: t('groups.block.action', { name }),
    icon: 'account-cancel-outline',
    isDestructive: true,
    onPress: startAction,
  };
}
