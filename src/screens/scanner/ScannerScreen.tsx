import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { CodeScanner } from '@/components/scanner/CodeScanner';
import { MatchedBookmarksPanel } from '@/components/scanner/MatchedBookmarksPanel';
import { ScannerHeader } from '@/components/scanner/ScannerHeader';
import { UnknownCodePanel } from '@/components/scanner/UnknownCodePanel';
import { useLocale } from '@/contexts/LocaleContext';
import { useAssignCode } from '@/hooks/scanner/useAssignCode';
import { useScanner } from '@/hooks/scanner/useScanner';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { StackRouteProps } from '@/navigation/routes';

export function ScannerScreen({ navigation }: StackRouteProps<'Scanner'>): ReactNode {
  const { t } = useLocale();
  const isScreenActive = useIsScreenActive();
  const { openBookmark } = useOpenScreen();
  const { result, setResult, handleCodeDetected, typeCode } = useScanner();
  const assignCode = useAssignCode((code, bookmark) => setResult({ type: 'assigned', code, bookmarks: [bookmark] }));

  function renderResultPanel(): ReactNode {
    if (!result) return null;
    const { code } = result;

    if (result.type === 'unknown_code') {
      return (
        <UnknownCodePanel
          codeValue={code.value}
          onAssign={() => assignCode(code)}
          onCreateBookmark={() => navigation.replace('BookmarkEditor', { draft: { code } })}
          onScanAgain={() => setResult(null)}
        />
      );
    }
    return (
      <MatchedBookmarksPanel
        title={
          result.type === 'assigned'
            ? t('scanner.assigned.title')
            : t('scanner.chooser.title', { screenCount: result.bookmarks.length })
        }
        codeValue={code.value}
        bookmarks={result.bookmarks}
        onSelect={openBookmark}
        onScanAgain={() => setResult(null)}
      />
    );
  }

  return (
    <>
      {isScreenActive && <StatusBar style="light" />}
      <CodeScanner
        header={<ScannerHeader onClose={() => navigation.goBack()} />}
        resultPanel={renderResultPanel()}
        onCodeDetected={handleCodeDetected}
        onTypeCode={typeCode}
      />
    </>
  );
}
