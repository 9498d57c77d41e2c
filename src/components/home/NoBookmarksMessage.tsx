import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useSystemPicker } from '@/hooks/systems/useSystemPicker';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { PaneSetSection } from './PaneSetSection';

export function NoBookmarksMessage(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { openPath } = useOpenScreen();
  const showSystemPicker = useSystemPicker();
  const [firstSystem, ...otherSystems] = useStoreValue((data) => data.systems);

  function openStartPage(systemId: string): void {
    openPath(systemId, '');
  }

  function handleBrowse(): void {
    if (firstSystem && otherSystems.length === 0) openStartPage(firstSystem.id);
    else showSystemPicker({ title: t('home.noBookmarks.chooseSystem'), onSelect: openStartPage });
  }

  return (
    <StateMessage
      icon={BookmarkPlus}
      title={t('home.noBookmarks.title')}
      message={t('home.noBookmarks.message')}
      actions={
        <>
          <Button icon={Compass} label={t('home.noBookmarks.browse')} onPress={handleBrowse} />
          <Button
            variant="plain"
            label={t('home.addBookmark')}
            onPress={() => navigation.navigate('BookmarkEditor', {})}
          />
        </>
      }
    >
      <PaneSetSection />
    </StateMessage>
  );
}
