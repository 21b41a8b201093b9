import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useRequiredContext } from './useRequiredContext';

export type Toast = {
  message: string;
  action?: { label: string; onPress: () => void };
};
type ShowToast = (toast: Toast | null) => void;

type ToastState = {
  toast: Toast | null;
  /** Mounted hosts in mounting order. The last is in front and shows the toast. */
  hostIds: string[];
  setHostIds: Dispatch<SetStateAction<string[]>>;
};

export const TOAST_DURATION_MS = 6000;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const state = useMemo(
    () => ({ toast, hostIds, setHostIds }),
    [toast, hostIds],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

/** Returns a function that shows a toast, or hides the current one when given `null`. */
export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function useToastState(): ToastState {
  return useRequiredContext(ToastStateContext, 'ToastStateContext');
}
