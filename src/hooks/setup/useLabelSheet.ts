import { createLabelSheet } from '@/bookmarks/labels/createLabelSheet';
import type { PaperFormat } from '@/bookmarks/labels/labelGeometry';
import type { Label } from '@/bookmarks/labels/selectLabels';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useProgressTask } from '@/hooks/useProgressTask';

type LabelSheet = { progress: number | null; printSheet: () => Promise<void>; shareSheet: () => Promise<void> };

export function useLabelSheet(labels: Label[], paperFormat: PaperFormat): LabelSheet {
  const { printer, sharing } = useServices();
  const { progress, runTask } = useProgressTask();
  const showToast = useShowToast();
  const { t } = useLocale();

  function outputSheet(outputPdf: (uri: string) => Promise<void>): Promise<void> {
    return runTask(async (reportProgress, signal) => {
      const source = await createLabelSheet(labels, { paperFormat, reportProgress, signal });
      if (!source) return;
      try {
        const uri = await printer.createPdf(source);
        await reportProgress(1);
        if (!signal.aborted) await outputPdf(uri);
      } catch {
        showToast({ tone: 'danger', message: t('labels.failed') });
      }
    });
  }

  return {
    progress,
    printSheet: () => outputSheet(printer.printPdf),
    shareSheet: () => outputSheet(sharing.sharePdf),
  };
}
