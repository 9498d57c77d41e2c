import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { useProgressTask } from '@/hooks/useProgressTask';
import { exportSetup } from '@/setup-file/exportSetup';
import { FORMAT_NAME } from '@/setup-file/format';

type ExportFailure = 'too_large' | 'write_failed';

type SetupExport = { progress: number | null; failure: ExportFailure | null; shareSetup: () => Promise<void> };

/** "walkdown-setup-2027-01-09.json", with the local date. */
function getFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `${FORMAT_NAME}-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

export function useSetupExport(): SetupExport {
  const store = useStore();
  const { files, sharing } = useServices();
  const { progress, runTask } = useProgressTask();
  const [failure, setFailure] = useState<ExportFailure | null>(null);

  function shareSetup(): Promise<void> {
    return runTask(async (reportProgress, signal) => {
      setFailure(null);
      try {
        const result = await exportSetup(store.getData(), files, reportProgress);
        if (result.status === 'too_large') setFailure('too_large');
        if (result.status !== 'exported' || signal.aborted) return;
        const fileName = getFileName(new Date());
        await sharing.shareTextFile({ fileName, mimeType: 'application/json', content: result.text });
      } catch {
        setFailure('write_failed');
      }
    });
  }

  return { progress, failure, shareSetup };
}
