import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Columns from 'lucide-react-native/icons/columns-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaneGrid } from '@/components/multi-window/PaneGrid';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { TabScreen } from '@/components/ui/TabScreen';
import { WebContentFrame } from '@/components/viewer/WebContentFrame';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useTrySave } from '@/hooks/useTrySave';
import { usePaneSetMenu } from '@/hooks/viewer/usePaneSetMenu';
import { updatePaneSet } from '@/store/paneSets';
import { findRecord } from '@/utils/records';

const MODES = [
  { value: 1, icon: Square },
  { value: 2, icon: Columns },
  { value: 4, icon: LayoutGrid },
] as const;

export function MultiWindowScreen(): ReactNode {
  const { t } = useLocale();
  const trySave = useTrySave();
  const paneSets = useStoreValue((data) => data.paneSets);
  const selectedId = useStoreValue((data) => data.viewState.selectedPaneSetId);
  const { promptNewSet, showSetMenu } = usePaneSetMenu(paneSets);
  const paneSet = findRecord(paneSets, selectedId) ?? paneSets[0];

  if (!paneSet) {
    return (
      <TabScreen title={t('tabs.multiWindow')}>
        <StateMessage
          icon={LayoutGrid}
          title={t('multiWindow.empty.title')}
          message={t('multiWindow.empty.message')}
          actions={<Button label={t('multiWindow.newSet')} icon={Plus} onPress={promptNewSet} />}
        />
      </TabScreen>
    );
  }

  const segments = MODES.map((mode) => ({
    ...mode,
    label: String(mode.value),
    accessibilityLabel: t('multiWindow.paneCount', { count: mode.value }),
  }));

  return (
    <WebContentFrame>
      <TabScreen
        title={paneSet.name}
        titleAccessory={
          <IconButton icon={ChevronDown} label={t('multiWindow.sets')} onPress={() => showSetMenu(paneSet)} />
        }
        actions={
          <View style={styles.modeControl}>
            <SegmentedControl
              label={t('multiWindow.paneCountLabel')}
              segments={segments}
              value={paneSet.mode}
              onChange={(mode) => trySave((store) => updatePaneSet(store, paneSet.id, { mode }))}
            />
          </View>
        }
      >
        <PaneGrid paneSet={paneSet} />
      </TabScreen>
    </WebContentFrame>
  );
}

const styles = StyleSheet.create({
  modeControl: { width: 248 },
});
