import {
  MAX_POST_LENGTH,
  type PostRequest,
  postRequestSchema,
} from '@sorrel/domain';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDependencies } from '../../context/AppContext';
import { useApi } from '../../context/SessionContext';
import { createPost } from '../../services/feed.service';
import { useGroupMutation } from './useGroupMutation';

export type PostDraft = {
  text: string;
  /** Negative when `text` is too long. */
  remainingLength: number;
  canSend: boolean;
  setText: (text: string) => void;
  sendPost: () => void;
};

const EMPTY_REQUEST: PostRequest = { text: '' };

/** Keeps the text until the server has it. Each text has one id, so a retry cannot post it twice. */
export function usePostDraft(groupId: string, onSent: () => void): PostDraft {
  const api = useApi();
  const { haptics } = useDependencies();
  const [request, setRequest] = useState(EMPTY_REQUEST);
  const { isPending, mutate } = useGroupMutation({
    mutationFn: (sentRequest: PostRequest) =>
      createPost(api, groupId, sentRequest),
    onSuccess(_result, sentRequest) {
      haptics.playLightImpact();
      setRequest(currentRequest =>
        currentRequest === sentRequest ? EMPTY_REQUEST : currentRequest,
      );
      onSent();
    },
  });
  const canSend = !isPending && postRequestSchema.safeParse(request).success;

  return {
    text: request.text,
    remainingLength: MAX_POST_LENGTH - [...request.text.trim()].length,
    canSend,
    setText: text => setRequest({ id: createUuid(), text }),
    sendPost() {
      if (canSend) {
        mutate(request);
      }
    },
  };
}
