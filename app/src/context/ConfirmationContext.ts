import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type RequestConfirmation = (
  confirmation: Confirmation,
) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(
  null,
);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
