import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { PaneSet } from '@/store/schemas/paneSet';
import { findRecord } from '@/utils/records';

function PaneSetRow({ paneSet: { name, bookmarkIds } }: { paneSet: PaneSet }): ReactNode {
  const { t } = useLocale();
  const { openBookmark } = useOpenScreen();
  const { showConfirmation } = useDialogs();
  const bookmark = useStoreValue((data) => findRecord(data.bookmarks, bookmarkIds[0]));

  function showEmptyPaneMessage(): void {
    void showConfirmation({
      title: t('home.paneSets.emptyTitle'),
      message: t('home.paneSets.emptyMessage', { name }),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={bookmark ? t('home.paneSets.opens', { title: bookmark.title }) : t('home.paneSets.emptyTitle')}
      subtitleLineCount={2}
      leading={<Tile icon={LayoutGrid} />}
      hasChevron={bookmark !== undefined}
      onPress={bookmark ? () => openBookmark(bookmark) : showEmptyPaneMessage}
    />
  );
}

/** The pane sets on a phone, which has no Multi-Window tab and shows only their first pane. */
export function PaneSetSection(): ReactNode {
  const { t } = useLocale();
  const paneSets = useStoreValue((data) => data.paneSets);
  const { isTablet } = useFormFactor();
  if (isTablet || paneSets.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionTitle title={t('home.paneSets.title')} />
      <Card>
        {paneSets.map((paneSet) => (
          <PaneSetRow key={paneSet.id} paneSet={paneSet} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm + 2, paddingTop: spacing.sm + 2 },
});
