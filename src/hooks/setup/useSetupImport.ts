import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { useConfirmHttp } from '@/hooks/systems/useConfirmHttp';
import { useProgressTask } from '@/hooks/useProgressTask';
import { useTrySave } from '@/hooks/useTrySave';
import { applyImport } from '@/setup-file/applyImport';
import { type ImportFailure, type ImportPlan, planImport } from '@/setup-file/planImport';

// Android file providers often report a JSON file as binary data or as text.
const MIME_TYPES = ['application/json', 'application/octet-stream', 'text/*'];

type ImportState = { status: 'idle' } | { status: 'planned' | 'imported'; plan: ImportPlan } | ImportFailure;

type SetupImport = {
  state: ImportState;
  progress: number | null;
  chooseFile: () => Promise<void>;
  applyPlan: (plan: ImportPlan) => Promise<void>;
};

export function useSetupImport(): SetupImport {
  const store = useStore();
  const { files, pickers } = useServices();
  const { t } = useLocale();
  const { progress, runTask } = useProgressTask();
  const confirmHttp = useConfirmHttp();
  const trySave = useTrySave();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  function chooseFile(): Promise<void> {
    return runTask(async (reportProgress) => {
      // The picker rejects if it cannot copy the file, for example from a cloud drive while offline.
      const pickedFile = await pickers.pickDocument(MIME_TYPES).catch(() => setState({ status: 'unreadable' }));
      if (pickedFile) setState(await planImport(pickedFile, { data: store.getData(), files, t, reportProgress }));
    });
  }

  function applyPlan(plan: ImportPlan): Promise<void> {
    return runTask(async (reportProgress) => {
      const httpHosts = new Set(
        plan.addressChanges.flatMap(({ system }) => (system.scheme === 'http' ? system.host : [])),
      );
      if (httpHosts.size > 0 && !(await confirmHttp([...httpHosts].join(', ')))) return;
      const isSaved = await trySave(() => applyImport(plan, { store, files, reportProgress }));
      if (isSaved) setState({ status: 'imported', plan });
    });
  }

  return { state, progress, chooseFile, applyPlan };
}
