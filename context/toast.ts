import { createContext, use } from 'react';

export interface Toast {
  text: string;
  failed?: boolean;
  action?: { title: string; onPress(): void };
}

export const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Takes the height of what a toast must stay above. */
export const ToastFloorContext = createContext<(height: number) => void>(() => undefined);

export const useToast = (): ((toast: Toast) => void) => use(ToastContext);
