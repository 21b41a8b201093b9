import type { SyncRequest, SyncResponse } from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import type { SyncStore } from '../storage/SyncStore';

export type SendSyncRequest = (
  request: SyncRequest,
  signal: AbortSignal,
) => Promise<SyncResponse>;

/** Pushes and pulls until the phone and the server have nothing more for each other. */
export async function exchangeRecords(
  store: SyncStore,
  sendRequest: SendSyncRequest,
  signal: AbortSignal,
): Promise<void> {
  let request = store.buildRequest(store.listNextChanges());
  for (;;) {
    const response = await sendRequest(request, signal);
    if (signal.aborted) {
      return;
    }
    const hasMore = store.applyResponse(request, response);
    // Pushed changes are acknowledged on the last page, so nothing is pushed before it.
    const nextRequest = store.buildRequest(
      hasMore ? [] : store.listNextChanges(),
    );
    if (!hasMore && nextRequest.changes.length === 0) {
      return;
    }
    if (isEqual(nextRequest, request)) {
      throw new Error(
        `sync made no progress at cursor ${request.cursor} with ${request.changes.length} changes`,
      );
    }
    request = nextRequest;
  }
}
