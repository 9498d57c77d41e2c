import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/tokens';

type ChoiceControlProps<Value> = {
  label: string;
  values: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
};

/** Sets one property of a fake. */
export function ChoiceControl<Value extends string>(props: ChoiceControlProps<Value>): ReactNode {
  const { label, values, initialValue, onChange } = props;
  const [selectedValue, setSelectedValue] = useState(initialValue);

  return (
    <View style={styles.control}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {values.map((value) => (
        <Button
          key={value}
          label={value.replaceAll('_', ' ')}
          accessibilityLabel={`${label}: ${value}`}
          variant={value === selectedValue ? 'primary' : 'secondary'}
          size="compact"
          onPress={() => {
            setSelectedValue(value);
            onChange(value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  label: { width: '100%' },
});
