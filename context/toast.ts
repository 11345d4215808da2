import { createContext, use } from 'react';

export interface Toast {
  text: string;
  failed?: boolean;
  action?: { title: string; onPress(): void };
}

export const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export const useToast = (): ((toast: Toast) => void) => use(ToastContext);
