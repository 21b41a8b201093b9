import {
  type FeedItem,
  type FeedPage,
  feedPageSchema,
  type PostRequest,
  type ReactionChange,
  type ReportReason,
} from '@sorrel/domain';
import type { ApiClient } from './apiClient';

function getItemPath({ groupId, id }: FeedItem): string {
  return `/groups/${groupId}/feed/${id}`;
}

export async function getFeedPage(
  api: ApiClient,
  groupId: string,
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<FeedPage> {
  const response = await api.get(`/groups/${groupId}/feed`, {
    params: { cursor },
    signal,
  });
  return feedPageSchema.parse(response.data);
}

export async function createPost(
  api: ApiClient,
  groupId: string,
  request: PostRequest,
): Promise<void> {
  await api.post(`/groups/${groupId}/feed`, request);
}

export async function deletePost(
  api: ApiClient,
  item: FeedItem,
): Promise<void> {
  await api.delete(getItemPath(item));
}

export async function setReaction(
  api: ApiClient,
  item: FeedItem,
  { type, hasReacted }: ReactionChange,
): Promise<void> {
  await api.request({
    method: hasReacted ? 'PUT' : 'DELETE',
    url: `${getItemPath(item)}/reactions/${type}`,
  });
}

export async function reportFeedItem(
  api: ApiClient,
  item: FeedItem,
  reason: ReportReason,
): Promise<void> {
  await api.post(`${getItemPath(item)}/reports`, { reason });
}
