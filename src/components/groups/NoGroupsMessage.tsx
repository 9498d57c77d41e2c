import Folder from 'lucide-react-native/icons/folder';
import Folders from 'lucide-react-native/icons/folders';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSuggestedGroups } from '@/bookmarks/suggestedGroups';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useGroupDialogs } from '@/hooks/bookmarks/useGroupDialogs';
import { useTrySave } from '@/hooks/useTrySave';
import { addGroups } from '@/store/groups';

export function NoGroupsMessage(): ReactNode {
  const { t } = useLocale();
  const { showNewGroupDialog } = useGroupDialogs();
  const trySave = useTrySave();
  const suggestedGroups = useMemo(() => createSuggestedGroups(t), [t]);

  return (
    <StateMessage
      icon={Folders}
      title={t('groups.empty.title')}
      message={t('groups.empty.message')}
      actions={
        <>
          <Button
            icon={Plus}
            label={t('groups.empty.addSuggestions')}
            onPress={() => trySave((store) => addGroups(store, suggestedGroups))}
          />
          <Button variant="plain" label={t('groups.empty.addOwn')} onPress={showNewGroupDialog} />
        </>
      }
    >
      <View style={styles.suggestions}>
        {suggestedGroups.map(({ id, name }) => (
          <Badge key={id} tone="neutral" icon={Folder} label={name} />
        ))}
      </View>
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
