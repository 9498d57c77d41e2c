import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLayoutActions } from '@/hooks/layouts/useLayoutActions';
import { useViewSize } from '@/hooks/layouts/useViewSize';
import type { Pin } from '@/layouts/clusterPins';

import { EmptyViewMessage } from './EmptyViewMessage';
import { type LayoutImageProps, ZoomableImage } from './ZoomableImage';

/** Fills its parent with a layout's image and pins, or with a placeholder if the file is missing or unreadable. */
export function LayoutCanvas<Item extends Pin>(props: LayoutImageProps<Item>): ReactNode {
  const { layout } = props;
  const { files } = useServices();
  const { replaceImage } = useLayoutActions();
  const { viewSize, handleLayout } = useViewSize();
  const { t } = useLocale();
  const palette = usePalette();
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const uri = useMemo(() => files.resolveImageUri(layout.imageUri), [files, layout]);
  const isMissing = uri === null || uri === unreadableUri;

  return (
    <View
      testID="layout-canvas"
      onLayout={handleLayout}
      style={[
        styles.canvas,
        isMissing && styles.placeholder,
        { backgroundColor: palette.surface, borderColor: palette.border },
      ]}
    >
      {isMissing && (
        <EmptyViewMessage
          icon={ImageOff}
          tone="warning"
          title={t('layouts.missingImage.title')}
          message={t('layouts.missingImage.message')}
          action={{ label: t('layouts.missingImage.action'), onPress: () => replaceImage(layout) }}
        />
      )}
      {!isMissing && viewSize && (
        <ZoomableImage
          // The library keeps its translation when its bounds change, which can leave the image off screen.
          key={`${layout.imageUri} ${viewSize.width}`}
          {...props}
          uri={uri}
          viewSize={viewSize}
          onError={() => setUnreadableUri(uri)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, borderTopWidth: 1, overflow: 'hidden' },
  // Leaves room for the toolbars that Home draws above the canvas.
  placeholder: { paddingTop: sizes.touchTarget },
});
