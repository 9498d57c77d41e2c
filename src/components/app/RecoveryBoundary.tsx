import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useStore } from '@/contexts/StoreContext';
import { createCrashEvent } from '@/diagnostics/createCrashEvent';
import { useSendDiagnosticEvent } from '@/hooks/useSendDiagnosticEvent';

import { ErrorBoundary } from './ErrorBoundary';
import { UnreadableDataScreen } from './UnreadableDataScreen';

/** Shows a recovery screen in place of `children` if the stored data is unreadable or a render fails. */
export function RecoveryBoundary({ children }: PropsWithChildren): ReactNode {
  const { loadStatus } = useStore();
  const sendDiagnosticEvent = useSendDiagnosticEvent();
  const [isDataUnreadable, setIsDataUnreadable] = useState(loadStatus === 'unreadable');

  if (isDataUnreadable) return <UnreadableDataScreen onContinue={() => setIsDataUnreadable(false)} />;
  return (
    <ErrorBoundary onError={(error) => sendDiagnosticEvent(createCrashEvent('error_boundary', error))}>
      {children}
    </ErrorBoundary>
  );
}
