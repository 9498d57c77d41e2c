import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';

import { createCodeValueSchema } from '@/bookmarks/codeValidation';
import { createScanFilter } from '@/bookmarks/createScanFilter';
import { resolveCode } from '@/bookmarks/resolveCode';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { CodeInput } from '@/store/schemas/bookmarkCode';

import { useCodePrompt } from './useCodePrompt';

type ScanResult =
  | { type: 'unknown_code'; code: CodeInput }
  | { type: 'multiple_bookmarks' | 'assigned'; code: CodeInput; bookmarks: Bookmark[] };

type Scanner = {
  /** A result that waits for the user. Scanning is paused until it is set to null. */
  result: ScanResult | null;
  setResult: (result: ScanResult | null) => void;
  handleCodeDetected: (code: CodeInput) => void;
  typeCode: () => void;
};

export function useScanner(): Scanner {
  const navigation = useNavigation();
  const store = useStore();
  const { hasOpenOverlay } = useOverlays();
  const openLink = useOpenLink();
  const showCodePrompt = useCodePrompt();
  const { t } = useLocale();
  const [scanFilter] = useState(createScanFilter);
  const [result, setResultState] = useState<ScanResult | null>(null);
  // Several detections can arrive before the next render.
  const hasResult = useRef(false);

  function setResult(nextResult: ScanResult | null): void {
    hasResult.current = nextResult !== null;
    setResultState(nextResult);
  }

  function handleCode(code: CodeInput): void {
    const resolution = resolveCode(store.getData(), code.value);
    const isFailure = resolution.type === 'unknown_code' || resolution.type === 'invalid_link';
    void notificationAsync(isFailure ? NotificationFeedbackType.Warning : NotificationFeedbackType.Success);

    if (resolution.type === 'unknown_code' || resolution.type === 'multiple_bookmarks')
      setResult({ ...resolution, code });
    else openLink(resolution);
  }

  return {
    result,
    setResult,
    handleCodeDetected: (code) => {
      const isPaused = hasResult.current || hasOpenOverlay() || !navigation.isFocused();
      if (scanFilter.acceptDetection(code.value, { isPaused })) handleCode(code);
    },
    typeCode: () =>
      showCodePrompt({
        schema: createCodeValueSchema(t),
        submitLabel: t('scanner.typedCode.submit'),
        onSubmit: handleCode,
      }),
  };
}
