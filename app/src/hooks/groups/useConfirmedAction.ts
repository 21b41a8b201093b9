import {
  type Confirmation,
  useConfirmation,
} from '../../context/ConfirmationContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { useGroupMutation } from './useGroupMutation';

type Options = Confirmation & {
  sendRequest: (api: ApiClient) => Promise<void>;
  onSuccess?: () => void;
};

type ConfirmedAction = { isPending: boolean; startAction: () => Promise<void> };

/** A group mutation that runs once the user confirms a dialog. */
export function useConfirmedAction({
  sendRequest,
  onSuccess,
  ...confirmation
}: Options): ConfirmedAction {
  const api = useApi();
  const requestConfirmation = useConfirmation();
  const { isPending, mutate } = useGroupMutation({
    mutationFn: () => sendRequest(api),
    onSuccess,
  });

  return {
    isPending,
    async startAction() {
      if (await requestConfirmation(confirmation)) {
        mutate();
      }
    },
  };
}
