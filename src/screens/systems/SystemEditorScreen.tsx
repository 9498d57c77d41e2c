import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import ServerOff from 'lucide-react-native/icons/server-off';
import { type ReactNode, useMemo } from 'react';

import { SystemEditor } from '@/components/systems/SystemEditor';
import { StackScreen } from '@/components/ui/StackScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import type { StackRouteProps } from '@/navigation/routes';
import { findRecord } from '@/utils/records';

export function SystemEditorScreen({ navigation, route }: StackRouteProps<'SystemEditor'>): ReactNode {
  const { systemId, isPasswordRequired = false } = route.params;
  const store = useStore();
  const { t } = useLocale();
  // A snapshot: the form compares its values with the record as it was when the editor opened.
  const system = useMemo(() => findRecord(store.getData().systems, systemId), [store, systemId]);

  function closeEditor(savedSystemId: string): void {
    const previousRoute = navigation.getState().routes.at(-2);
    const wasOpenedFromList = previousRoute && getFocusedRouteNameFromRoute(previousRoute) === 'Systems';
    if (system && !wasOpenedFromList) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Systems', params: { savedSystemId } });
  }

  if (systemId !== undefined && !system) {
    return (
      <StackScreen title={t('systems.editor.editTitle')} dismissal="close">
        <StateMessage icon={ServerOff} tone="neutral" title={t('systems.editor.deleted')} />
      </StackScreen>
    );
  }
  return <SystemEditor key={systemId} system={system} isPasswordRequired={isPasswordRequired} onSaved={closeEditor} />;
}
