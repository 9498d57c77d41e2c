import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createNewCodeValueSchema, getNewCodeError } from '@/bookmarks/codeValidation';
import { createScanFilter } from '@/bookmarks/createScanFilter';
import { CodeScanner } from '@/components/scanner/CodeScanner';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { CodeInput } from '@/store/schemas/bookmarkCode';

import { useCodePrompt } from './useCodePrompt';

type CodeEntry = { scanCode: () => void; typeCode: () => void };

/** The two ways to enter one more code for a bookmark that has `assignedCodes`. `onAdd` receives only valid codes. */
export function useCodeEntry(assignedCodes: CodeInput[], onAdd: (code: CodeInput) => void): CodeEntry {
  const { openOverlay } = useOverlays();
  const showCodePrompt = useCodePrompt();
  const showToast = useShowToast();
  const { t } = useLocale();

  function typeCode(): void {
    showCodePrompt({
      schema: createNewCodeValueSchema(t, assignedCodes),
      submitLabel: t('common.add'),
      onSubmit: onAdd,
    });
  }

  function tryAddScannedCode(code: CodeInput): boolean {
    const error = getNewCodeError(t, assignedCodes, code.value);
    void notificationAsync(error ? NotificationFeedbackType.Warning : NotificationFeedbackType.Success);
    if (error) showToast({ tone: 'danger', message: error });
    else onAdd(code);
    return !error;
  }

  function scanCode(): void {
    const scanFilter = createScanFilter();
    // The camera reports until the next render unmounts it.
    let isClosed = false;

    openOverlay({
      presentation: 'fullSheet',
      title: t('scanner.title'),
      onClose: () => {
        isClosed = true;
      },
      renderContent: (closeOverlay) => (
        // The sheet is already inset, and a nested provider measures the insets from its own frame.
        <SafeAreaProvider>
          <CodeScanner
            onCodeDetected={(code) => {
              if (scanFilter.acceptDetection(code.value, { isPaused: isClosed }) && tryAddScannedCode(code))
                closeOverlay();
            }}
            onTypeCode={() => {
              closeOverlay();
              typeCode();
            }}
          />
        </SafeAreaProvider>
      ),
    });
  }

  return { scanCode, typeCode };
}
