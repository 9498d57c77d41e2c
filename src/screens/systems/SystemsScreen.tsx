import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SystemCard } from '@/components/systems/SystemCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { StateMessage } from '@/components/ui/StateMessage';
import { TabScreen } from '@/components/ui/TabScreen';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useFormatAge } from '@/hooks/systems/useFormatAge';
import { useSystemActions } from '@/hooks/systems/useSystemActions';
import { useSystemTests } from '@/hooks/systems/useSystemTests';
import { useFormFactor } from '@/hooks/useFormFactor';
import type { TabRouteProps } from '@/navigation/routes';
import type { System } from '@/store/schemas/system';
import { findRecord } from '@/utils/records';

const CELL_PADDING = spacing.md / 2;

export function SystemsScreen({ navigation, route }: TabRouteProps<'Systems'>): ReactNode {
  const savedSystemId = route.params?.savedSystemId;
  const storedSystems = useStoreValue((data) => data.systems);
  // Newest first, so that a new system and its test result are in view.
  const systems = useMemo(
    () => [...storedSystems].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [storedSystems],
  );
  const { t } = useLocale();
  const { columnCount } = useFormFactor();
  const formatAge = useFormatAge();
  const { getTestState, testSystem } = useSystemTests();
  const showSystemActions = useSystemActions((system) => testSystem(system, { canPrompt: true }));
  const list = useRef<FlashListRef<System>>(null);

  const handleSavedSystem = useEffectEvent(() => {
    navigation.setParams({ savedSystemId: undefined });
    const system = findRecord(systems, savedSystemId);
    if (system === systems[0]) list.current?.scrollToTop();
    if (system?.status === 'untested') void testSystem(system, { canPrompt: false });
  });

  useEffect(() => {
    if (savedSystemId !== undefined) handleSavedSystem();
  }, [savedSystemId]);

  function addSystem(): void {
    navigation.navigate('SystemEditor', {});
  }

  if (systems.length === 0) {
    return (
      <TabScreen title={t('tabs.systems')}>
        <StateMessage
          icon={Server}
          title={t('systems.empty.title')}
          message={t('systems.empty.message')}
          actions={<Button label={t('systems.add')} icon={Plus} onPress={addSystem} />}
        />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('tabs.systems')}
      actions={<IconButton icon={Plus} label={t('systems.add')} variant="accent" onPress={addSystem} />}
    >
      <RecyclingList
        ref={list}
        data={systems}
        keyExtractor={({ id }) => id}
        numColumns={columnCount}
        contentContainerStyle={styles.list}
        renderItem={({ item: system }) => (
          <View style={styles.cell}>
            <SystemCard
              system={system}
              testState={getTestState(system)}
              statusAge={system.statusUpdatedAt && formatAge(system.statusUpdatedAt)}
              onPress={() => navigation.navigate('SystemEditor', { systemId: system.id })}
              onShowActions={() => showSystemActions(system)}
            />
          </View>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.xs },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: 2 * CELL_PADDING },
});
