import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { FloatingToolbar } from '@/components/ui/FloatingToolbar';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/contexts/LocaleContext';
import { MAX_SCALE, MIN_SCALE } from '@/layouts/geometry';

const SCALE_FACTOR = 1.75;

export function ZoomControls({ scale, onChange }: { scale: number; onChange: (scale: number) => void }): ReactNode {
  const { t } = useLocale();

  return (
    <FloatingToolbar corner="bottomLeft">
      <IconButton
        icon={Minus}
        label={t('layouts.zoomOut')}
        isDisabled={scale <= MIN_SCALE}
        onPress={() => onChange(Math.max(scale / SCALE_FACTOR, MIN_SCALE))}
      />
      <IconButton
        icon={Plus}
        label={t('layouts.zoomIn')}
        isDisabled={scale >= MAX_SCALE}
        onPress={() => onChange(Math.min(scale * SCALE_FACTOR, MAX_SCALE))}
      />
    </FloatingToolbar>
  );
}
