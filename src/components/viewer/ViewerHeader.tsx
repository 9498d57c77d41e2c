import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetAction } from '@/components/ui/ActionList';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import type { ViewerModel } from '@/hooks/viewer/useViewerSession';
import type { ScreenDescription } from '@/scada/viewer/describeScreen';
import { joinDetails } from '@/utils/text';

type ViewerHeaderProps = {
  viewer: ViewerModel;
  screen: ScreenDescription;
  /** The toolbar's buttons, when the header is the only bar. */
  actions: SheetAction[];
  onShowMenu: () => void;
};

export function ViewerHeader({ viewer: { system, state }, screen, actions, onShowMenu }: ViewerHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isEncrypted = system.scheme === 'https';
  const details = [
    system.name,
    state.isLoggedIn ? system.username : null,
    isEncrypted ? null : t('viewer.notEncrypted'),
  ];

  return (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      <View style={styles.texts}>
        <AppText role="heading" variant="button" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {screen.title}
        </AppText>
        <View style={styles.details}>
          {!screen.otherHost && (
            <Icon icon={isEncrypted ? Lock : LockOpen} color="textMuted" size={sizes.smallIcon - 3} />
          )}
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.texts}
          >
            {screen.otherHost ?? joinDetails(...details)}
          </AppText>
        </View>
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      <IconButton icon={Ellipsis} label={t('common.moreActions', { name: screen.title })} onPress={onShowMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 2 },
  texts: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
