import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTrySave } from '@/hooks/useTrySave';
import { type ConnectionTestResult, recordTestResult, testConnection } from '@/scada/connectionTest';
import type { SystemFormContext } from '@/scada/systemForm';
import { getSystemOrigin } from '@/scada/urls';
import type { ProtectedReadResult } from '@/services/SecureStore';
import type { Store } from '@/store/createStore';
import type { SystemAddress } from '@/store/schemas/system';
import { readSystemPassword } from '@/store/systemPassword';
import { canUseStoredPassword, type ConnectionInput, hasSameConnection, saveSystem } from '@/store/systems';
import { createId } from '@/utils/createId';

import { useConfirmHttp } from './useConfirmHttp';
import { type SystemForm, useSystemForm } from './useSystemForm';

type Operation = 'test' | 'save';

type CompletedTest = { connection: ConnectionInput; result: ConnectionTestResult };

type SystemEditor = {
  form: SystemForm;
  isPasswordRequired: boolean;
  pendingOperation: Operation | null;
  /** The last test, while the form still holds the tested values. */
  completedTest: CompletedTest | null;
  runOperation: (operation: Operation) => Promise<void>;
};

function isTestOf(test: CompletedTest, connection: ConnectionInput | undefined): boolean {
  return Object.entries(test.connection).every(
    ([name, value]) => connection?.[name as keyof ConnectionInput] === value,
  );
}

export function useSystemEditor(initialContext: SystemFormContext, onSaved: (systemId: string) => void): SystemEditor {
  const { system } = initialContext;
  const { http } = useServices();
  const { t } = useLocale();
  const { biometricKind } = useBiometricKind();
  const showToast = useShowToast();
  const confirmHttp = useConfirmHttp();
  const trySave = useTrySave();

  const [isPasswordRequired, setIsPasswordRequired] = useState(initialContext.isPasswordRequired);
  const [pendingOperation, setPendingOperation] = useState<Operation | null>(null);
  const [lastTest, setLastTest] = useState<CompletedTest | null>(null);
  const form = useSystemForm(useMemo(() => ({ system, isPasswordRequired }), [system, isPasswordRequired]));
  const { disableGuard } = useDiscardGuard(form.isDirty);
  const acceptedOrigin = useRef(system && getSystemOrigin(system));
  // The editor still receives presses while it slides out.
  const isSaved = useRef(false);

  async function confirmScheme(address: SystemAddress): Promise<boolean> {
    const origin = getSystemOrigin(address);
    if (address.scheme === 'https' || origin === acceptedOrigin.current) return true;
    const isAccepted = await confirmHttp(address.host);
    if (isAccepted) acceptedOrigin.current = origin;
    return isAccepted;
  }

  function requirePassword(): void {
    setIsPasswordRequired(true);
    form.setFocus('password');
  }

  async function readPassword(store: Store, connection: ConnectionInput): Promise<ProtectedReadResult> {
    if (connection.password !== '') return { status: 'success', value: connection.password };
    if (!system || isPasswordRequired || !canUseStoredPassword(system, connection)) return { status: 'missing' };

    const password = await readSystemPassword(store, system, t('systems.biometrics.prompt', { name: system.name }));
    if (password.status === 'missing') requirePassword();
    return password;
  }

  async function testInput(store: Store): Promise<void> {
    const connection = await form.validateConnection();
    if (!connection || !(await confirmScheme(connection))) return;

    Keyboard.dismiss();
    setLastTest(null);
    const result = await testConnection(http, connection, () => readPassword(store, connection));
    setLastTest({ connection, result });
    if (system && hasSameConnection(system, connection)) recordTestResult(store, system, result);
  }

  async function saveInput(store: Store): Promise<void> {
    const input = await form.validateSystem();
    if (!input || !(await confirmScheme(input))) return;

    const promptMessage = t('systems.biometrics.prompt', { name: input.name });
    const result = await saveSystem(store, system?.id ?? createId(), input, promptMessage);
    if (result.status === 'success') {
      isSaved.current = true;
      disableGuard();
      onSaved(result.system.id);
      if (lastTest && isTestOf(lastTest, input)) recordTestResult(store, result.system, lastTest.result);
    } else if (result.status === 'missing') {
      requirePassword();
    } else if (result.status !== 'canceled') {
      showToast({ tone: 'danger', message: t(`systems.biometrics.${result.status}.${biometricKind}`) });
    }
  }

  const runOperation = useSingleFlight(async (operation: Operation) => {
    if (isSaved.current) return;
    setPendingOperation(operation);
    await trySave(operation === 'test' ? testInput : saveInput).finally(() => setPendingOperation(null));
  });

  const completedTest = lastTest && isTestOf(lastTest, form.connection) ? lastTest : null;
  return { form, isPasswordRequired, pendingOperation, completedTest, runOperation };
}
