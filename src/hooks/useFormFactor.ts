import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/tokens';

const THREE_COLUMN_MIN_WIDTH = 1100;
const SHORT_WINDOW_MAX_HEIGHT = 500;

type FormFactor = {
  /** A phone in landscape is not a tablet. */
  isTablet: boolean;
  isLandscape: boolean;
  /** A tablet, or a phone in landscape. */
  isWideWindow: boolean;
  /** Few lines of text fit: a phone in landscape, or with a very large font. */
  isShortWindow: boolean;
  /** Number of columns for a list on a tab screen. */
  columnCount: number;
};

export function useFormFactor(): FormFactor {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= sizes.tabletBreakpoint;
  const tabletColumnCount = width >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;

  return {
    isTablet,
    isLandscape: width > height,
    isWideWindow: width >= sizes.tabletBreakpoint,
    isShortWindow: height / fontScale <= SHORT_WINDOW_MAX_HEIGHT,
    columnCount: isTablet ? tabletColumnCount : 1,
  };
}
