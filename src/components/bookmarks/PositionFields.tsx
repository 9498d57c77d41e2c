import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  type Axis,
  type CoordinateTexts,
  formatCoordinate,
  parseCoordinate,
  splitCoordinatePair,
} from '@/bookmarks/coordinates';
import { MapPositionButton } from '@/components/map/MapPositionButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import type { BookmarkForm } from '@/hooks/bookmarks/useBookmarkForm';

// The numeric keypad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
/** The fields wrap into two rows where each would be narrower than this. */
const MIN_FIELD_WIDTH = 120;

export function PositionFields({ form }: { form: BookmarkForm }): ReactNode {
  const { control, setValue, trigger, setFocus } = form;
  const { t, language } = useLocale();
  const { fontScale } = useWindowDimensions();
  const texts = useWatch({ control, name: 'position' });
  const { errors } = useFormState({ control });
  const lat = parseCoordinate(texts.lat, 'lat', language);
  const lng = parseCoordinate(texts.lng, 'lng', language);

  function setTexts(nextTexts: CoordinateTexts): void {
    setValue('position', nextTexts, { shouldDirty: true });
    if (errors.position) void trigger('position');
  }

  function handleChangeText(axis: Axis, text: string): void {
    const nextTexts = { ...texts, [axis]: text };
    // A typed pair is split when editing ends, because its second value is incomplete until then.
    const isPasted = text.length > texts[axis].length + 1;
    setTexts(isPasted ? splitCoordinatePair(nextTexts) : nextTexts);
  }

  return (
    <>
      <View style={styles.row}>
        {(['lat', 'lng'] as const).map((axis) => (
          <FormTextField
            key={axis}
            control={control}
            name={`position.${axis}`}
            label={t(`bookmarks.editor.${axis}`)}
            kind="code"
            keyboardType={KEYBOARD_TYPE}
            returnKeyType={axis === 'lat' ? 'next' : 'done'}
            submitBehavior={axis === 'lat' ? 'submit' : 'blurAndSubmit'}
            style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
            onChangeText={(text) => handleChangeText(axis, text)}
            onBlur={() => setTexts(splitCoordinatePair(texts))}
            onSubmitEditing={axis === 'lat' ? () => setFocus('position.lng') : undefined}
          />
        ))}
      </View>
      <MapPositionButton
        position={lat.status === 'valid' && lng.status === 'valid' ? { lat: lat.degrees, lng: lng.degrees } : null}
        onChange={(position) => setTexts({ lat: formatCoordinate(position.lat), lng: formatCoordinate(position.lng) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
