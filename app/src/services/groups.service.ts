import {
  type CreateGroupRequest,
  type Group,
  groupSchema,
  type JoinGroupRequest,
  type ShareFlags,
} from '@sorrel/domain';
import type { ApiClient } from './apiClient';

export async function listGroups(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Group[]> {
  const response = await api.get('/groups', { signal });
  return groupSchema.array().parse(response.data);
}

export async function createGroup(
  api: ApiClient,
  request: CreateGroupRequest,
): Promise<Group> {
  const response = await api.post('/groups', request);
  return groupSchema.parse(response.data);
}

export async function joinGroup(
  api: ApiClient,
  request: JoinGroupRequest,
): Promise<Group> {
  const response = await api.post('/groups/join', request);
  return groupSchema.parse(response.data);
}

export async function renameGroup(
  api: ApiClient,
  groupId: string,
  name: string,
): Promise<void> {
  await api.patch(`/groups/${groupId}`, { name });
}

export async function replaceInviteCode(
  api: ApiClient,
  groupId: string,
): Promise<void> {
  await api.post(`/groups/${groupId}/invite-code`);
}

export async function updateShareFlags(
  api: ApiClient,
  groupId: string,
  shareFlags: Partial<ShareFlags>,
): Promise<void> {
  await api.patch(`/groups/${groupId}/membership`, { shareFlags });
}

export async function leaveGroup(
  api: ApiClient,
  groupId: string,
): Promise<void> {
  await api.delete(`/groups/${groupId}/membership`);
}

export async function removeMember(
  api: ApiClient,
  groupId: string,
  memberId: string,
): Promise<void> {
  await api.delete(`/groups/${groupId}/members/${memberId}`);
}

export async function blockMember(
  api: ApiClient,
  groupId: string,
  memberId: string,
): Promise<void> {
  await api.put(`/groups/${groupId}/members/${memberId}/block`);
}

export async function unblockMember(
  api: ApiClient,
  groupId: string,
  memberId: string,
): Promise<void> {
  await api.delete(`/groups/${groupId}/members/${memberId}/block`);
}
