import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { DiagnosticLogList } from '@/components/settings/DiagnosticLogList';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/hooks/settings/useSettings';
import { useSupportFiles } from '@/hooks/settings/useSupportFiles';
import { useDialogs } from '@/hooks/useDialogs';

export function DiagnosticsLogScreen(): ReactNode {
  const { diagnostics } = useServices();
  const { t } = useLocale();
  const { showConfirmation } = useDialogs();
  const { settings, saveSettings } = useSettings();
  const { shareDiagnosticsLog } = useSupportFiles();
  const [entries, setEntries] = useState(diagnostics.readLog);
  const hasEntries = entries.length > 0;

  async function handleClear(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('diagnostics.clear.title'),
      message: t('diagnostics.clear.message', { count: entries.length }),
      confirmLabel: t('diagnostics.clear.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    diagnostics.clearLog();
    setEntries([]);
  }

  return (
    <StackScreen
      title={t('diagnostics.title')}
      dismissal="back"
      actions={hasEntries && <IconButton icon={Trash} label={t('diagnostics.clear.action')} onPress={handleClear} />}
      footer={hasEntries && <Button label={t('diagnostics.share')} icon={Share} onPress={shareDiagnosticsLog} />}
    >
      <DiagnosticLogList
        entries={entries}
        isEnabled={settings.diagnosticsEnabled}
        onEnable={() => saveSettings({ diagnosticsEnabled: true })}
      />
    </StackScreen>
  );
}
