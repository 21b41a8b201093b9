import {
  type GroupMember,
  MAX_GROUPS_PER_USER,
  MAX_MEMBER_COUNT,
  MAX_OPEN_CHALLENGE_COUNT,
} from '@sorrel/domain';
import type { TFunction } from 'i18next';
import { getErrorText } from './errorText.helper';

export type NamedMember = Pick<GroupMember, 'userId' | 'displayName'>;

export function getMemberName(
  { displayName }: NamedMember,
  t: TFunction,
): string {
  return displayName ?? t('groups.unnamedMember');
}

/** "You" for the viewer, and otherwise the member's name. */
export function getMemberLabel(
  member: NamedMember,
  viewerId: string,
  t: TFunction,
): string {
  return member.userId === viewerId
    ? t('groups.you')
    : getMemberName(member, t);
}

export function getGroupErrorText(error: unknown, t: TFunction): string {
  return getErrorText(
    error,
    t,
    t('groups.errors', {
      returnObjects: true,
      maxMemberCount: MAX_MEMBER_COUNT,
      maxGroupCount: MAX_GROUPS_PER_USER,
      maxChallengeCount: MAX_OPEN_CHALLENGE_COUNT,
    }),
  );
}
