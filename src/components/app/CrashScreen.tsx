import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useSupportFiles } from '@/hooks/settings/useSupportFiles';

import { StandaloneScreen } from './StandaloneScreen';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useLocale();
  const diagnosticsEnabled = useStoreValue((data) => data.settings.diagnosticsEnabled);
  const { shareDiagnosticsLog } = useSupportFiles();

  return (
    <StandaloneScreen>
      <StateMessage
        icon={TriangleAlert}
        tone="danger"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        actions={
          <>
            <Button label={t('app.crash.restart')} icon={RotateCw} onPress={onRestart} />
            {diagnosticsEnabled && (
              <Button label={t('diagnostics.share')} icon={Share} variant="secondary" onPress={shareDiagnosticsLog} />
            )}
          </>
        }
      />
    </StandaloneScreen>
  );
}
