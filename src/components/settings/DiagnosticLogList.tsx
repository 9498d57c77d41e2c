import Activity from 'lucide-react-native/icons/activity';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { readableColumn } from '@/components/ui/readableColumn';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { MAX_LOG_ENTRY_COUNT } from '@/diagnostics/createDiagnosticsLog';
import type { DiagnosticLogEntry } from '@/services/Diagnostics';

import { DiagnosticLogRow } from './DiagnosticLogRow';

type DiagnosticLogListProps = { entries: DiagnosticLogEntry[]; isEnabled: boolean; onEnable: () => void };

export function DiagnosticLogList({ entries, isEnabled, onEnable }: DiagnosticLogListProps): ReactNode {
  const { t } = useLocale();
  const disabledStatus = {
    tone: 'neutral',
    icon: CirclePause,
    title: t('diagnostics.disabled.title'),
    message: t('diagnostics.disabled.message'),
  } as const;

  if (entries.length === 0) {
    return isEnabled ? (
      <StateMessage icon={Activity} title={t('diagnostics.empty.title')} message={t('diagnostics.empty.message')} />
    ) : (
      <StateMessage
        {...disabledStatus}
        actions={<Button label={t('diagnostics.disabled.enable')} onPress={onEnable} />}
      />
    );
  }

  return (
    <View style={[readableColumn, styles.list]}>
      <RecyclingList
        data={entries}
        keyExtractor={({ id }) => String(id)}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isEnabled && <Banner {...disabledStatus} />}
            <AppText variant="caption" color="textMuted" style={styles.description}>
              {t('diagnostics.description', { maxEntryCount: MAX_LOG_ENTRY_COUNT })}
            </AppText>
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <DiagnosticLogRow entry={item} />
          </CardSegment>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  description: { paddingHorizontal: spacing.xs },
});
