import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/palettes';
import { opacity, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MAX_TITLE_LINE_COUNT = 3;

export type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  titleVariant?: 'rowTitle' | 'monoBody';
  subtitle?: string;
  subtitleVariant?: 'caption' | 'monoCaption';
  /** By default the subtitle wraps without a limit. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Content at the end of the pressable area, such as a badge. */
  trailing?: ReactNode;
  /** A separate control after the pressable area, such as an IconButton. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, action, onPress, isDisabled } = props;
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];

  const content = (
    <>
      {props.leading}
      <View style={styles.texts}>
        <AppText
          variant={props.titleVariant ?? 'rowTitle'}
          color={props.titleColor}
          numberOfLines={Math.ceil(MAX_TITLE_LINE_COUNT * fontScale)}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant={props.subtitleVariant ?? 'caption'}
            color="textMuted"
            numberOfLines={props.subtitleLineCount}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {props.trailing}
      {props.hasChevron && <Icon icon={ChevronRight} color="textMuted" size={sizes.mediumIcon} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role={props.role ?? 'button'}
          aria-checked={props.isChecked}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            contentStyle,
            pressed && { backgroundColor: palette.fill },
            isDisabled && { opacity: opacity.disabled },
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
  },
  contentBeforeAction: { paddingRight: 0 },
  texts: { flex: 1 },
});
