import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useSupportFiles } from '@/hooks/settings/useSupportFiles';
import { useTrySave } from '@/hooks/useTrySave';

import { StandaloneScreen } from './StandaloneScreen';

export function UnreadableDataScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useLocale();
  const isAppLockEnabled = useStoreValue((data) => data.settings.appLock);
  const { shareUnreadableData } = useSupportFiles();
  const trySave = useTrySave();

  async function handleContinue(): Promise<void> {
    // The first write moves the unreadable value to another key, so that the next start does not report it again.
    if (await trySave((store) => store.updateData(() => ({})))) onContinue();
  }

  return (
    <StandaloneScreen>
      <StateMessage
        icon={DatabaseZap}
        tone="warning"
        title={t('app.unreadable.title')}
        message={t('app.unreadable.message')}
        actions={
          <>
            <Button label={t('app.unreadable.share')} icon={Share} onPress={shareUnreadableData} />
            <Button label={t('app.unreadable.continue')} variant="secondary" onPress={handleContinue} />
          </>
        }
      >
        {isAppLockEnabled && (
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {t('app.unreadable.lockNote')}
          </AppText>
        )}
      </StateMessage>
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center', paddingHorizontal: spacing.lg },
});
