import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getMemberName,
  type NamedMember,
} from '../../helpers/groupText.helper';
import { useViewerId } from '../../hooks/groups/useGroups';
import { Avatar } from '../Avatar';

type Props = { member: NamedMember; size: number };

export function MemberAvatar({ member, size }: Props): ReactNode {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  return (
    <Avatar
      name={getMemberName(member, t)}
      size={size}
      isCurrentUser={member.userId === viewerId}
    />
  );
}
