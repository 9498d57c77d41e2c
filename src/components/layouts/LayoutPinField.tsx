import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SelectField } from '@/components/ui/SelectField';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useLayoutPicker } from '@/hooks/layouts/useLayoutPicker';
import type { LayoutPin } from '@/layouts/pins';
import { findRecord } from '@/utils/records';

import { PinPositionPicker } from './PinPositionPicker';

type LayoutPinFieldProps = { value: LayoutPin | null; onChange: (value: LayoutPin | null) => void };

export function LayoutPinField({ value, onChange }: LayoutPinFieldProps): ReactNode {
  const layout = useStoreValue((data) => findRecord(data.layouts, value?.layoutId));
  const showLayoutPicker = useLayoutPicker();
  const { openOverlay } = useOverlays();
  const { t } = useLocale();

  function choosePosition(layoutId: string): void {
    openOverlay({
      presentation: 'fullSheet',
      title: t('layouts.field.title'),
      subtitle: t('layouts.field.instruction'),
      renderContent: (closeOverlay) => (
        <PinPositionPicker
          initialPin={value?.layoutId === layoutId ? value : { layoutId, pinX: 0.5, pinY: 0.5 }}
          onConfirm={(pin) => {
            closeOverlay();
            onChange(pin);
          }}
        />
      ),
    });
  }

  return (
    <View style={styles.field}>
      <SelectField
        label={t('layouts.field.label')}
        valueLabel={layout?.name ?? t('layouts.field.none')}
        onPress={() =>
          showLayoutPicker({ selectedLayoutId: layout?.id, onSelect: choosePosition, onImport: choosePosition })
        }
      />
      {layout && (
        <ButtonRow>
          <Button
            label={t('layouts.editor.movePin')}
            variant="secondary"
            size="compact"
            onPress={() => choosePosition(layout.id)}
          />
          <Button
            label={t('layouts.editor.removePin')}
            variant="secondary"
            size="compact"
            onPress={() => onChange(null)}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
