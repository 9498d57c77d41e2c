import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { ImportFailureMessage } from '@/components/setup/ImportFailureMessage';
import { ImportPreview } from '@/components/setup/ImportPreview';
import { ImportResult } from '@/components/setup/ImportResult';
import { Button } from '@/components/ui/Button';
import { ProgressMessage } from '@/components/ui/ProgressMessage';
import { StackScreen } from '@/components/ui/StackScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { useSetupImport } from '@/hooks/setup/useSetupImport';

function ImportStep(): ReactNode {
  const { t } = useLocale();
  const { state, progress, chooseFile, applyPlan } = useSetupImport();

  if (progress !== null) {
    const title = t('plan' in state ? 'setup.import.importing' : 'setup.import.checking');
    return <ProgressMessage title={title} fraction={progress} />;
  }

  switch (state.status) {
    case 'idle':
      return (
        <StateMessage
          icon={Download}
          title={t('setup.import.intro.title')}
          message={t('setup.import.intro.message')}
          actions={<Button label={t('setup.import.choose')} onPress={chooseFile} />}
        />
      );
    case 'planned':
      if (state.plan.collectionChanges.length === 0) return <ImportResult plan={state.plan} />;
      return <ImportPreview plan={state.plan} onConfirm={() => applyPlan(state.plan)} />;
    case 'imported':
      return <ImportResult plan={state.plan} />;
    default:
      return <ImportFailureMessage failure={state} onChooseFile={chooseFile} />;
  }
}

export function SetupImportScreen(): ReactNode {
  const { t } = useLocale();

  return (
    <StackScreen title={t('setup.import.title')} dismissal="back">
      <ImportStep />
    </StackScreen>
  );
}
