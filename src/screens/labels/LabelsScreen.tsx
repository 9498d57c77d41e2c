import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { LabelSheetForm } from '@/components/labels/LabelSheetForm';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import type { StackRouteProps } from '@/navigation/routes';

export function LabelsScreen({ navigation, route }: StackRouteProps<'Labels'>): ReactNode {
  const { t } = useLocale();
  const hasSystems = useStoreValue((data) => data.systems.length > 0);
  const hasBookmarks = useStoreValue((data) => data.bookmarks.length > 0);

  return (
    <StackScreen title={t('labels.title')} dismissal="back">
      {hasBookmarks ? (
        <LabelSheetForm initialScope={route.params.scope} />
      ) : (
        <StateMessage
          icon={QrCode}
          title={t('labels.empty.title')}
          message={t('labels.empty.message')}
          actions={
            <Button
              label={t(hasSystems ? 'home.addBookmark' : 'systems.add')}
              icon={Plus}
              onPress={() => navigation.navigate(hasSystems ? 'BookmarkEditor' : 'SystemEditor', {})}
            />
          }
        />
      )}
    </StackScreen>
  );
}
