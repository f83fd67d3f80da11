import { createContext, useContext } from 'react';

export type ShowToast = (message: string, type?: ToastRequest['type']) => void;

export interface ToastRequest {
  message: string;
  type: 'success' | 'error';
}

export const ToastRequestContext = createContext<ToastRequest | null>(null);

export const ToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}
