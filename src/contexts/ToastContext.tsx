import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { ToastView, type ToastViewProps } from '@/components/ui/ToastView';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = { success: 3000, danger: 6000 };

type ShowToast = (toast: ToastViewProps) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastViewProps | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
