import {
  type Challenge,
  type ChallengeRequest,
  challengeSchema,
} from '@sorrel/domain';
import type { ApiClient } from './apiClient';

function getChallengePath({ groupId, id }: Challenge): string {
  return `/groups/${groupId}/challenges/${id}`;
}

export async function listChallenges(
  api: ApiClient,
  groupId: string,
  signal?: AbortSignal,
): Promise<Challenge[]> {
  const response = await api.get(`/groups/${groupId}/challenges`, { signal });
  return challengeSchema.array().parse(response.data);
}

export async function createChallenge(
  api: ApiClient,
  groupId: string,
  request: ChallengeRequest,
): Promise<void> {
  await api.post(`/groups/${groupId}/challenges`, request);
}

export async function deleteChallenge(
  api: ApiClient,
  challenge: Challenge,
): Promise<void> {
  await api.delete(getChallengePath(challenge));
}

export async function joinChallenge(
  api: ApiClient,
  challenge: Challenge,
): Promise<void> {
  await api.put(`${getChallengePath(challenge)}/participation`);
}

export async function leaveChallenge(
  api: ApiClient,
  challenge: Challenge,
): Promise<void> {
  await api.delete(`${getChallengePath(challenge)}/participation`);
}
