import { createContext, use } from 'react';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export type ShowToast = (message: string, action?: ToastAction) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}
