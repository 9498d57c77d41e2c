import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/tokens';

const THREE_COLUMN_MIN_WIDTH = 1100;

type FormFactor = {
  /** A phone in landscape is not a tablet. */
  isTablet: boolean;
  isLandscape: boolean;
  /** Number of columns for a list on a tab screen. */
  columnCount: number;
};

export function useFormFactor(): FormFactor {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= sizes.tabletBreakpoint;
  const tabletColumnCount = width >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;

  return { isTablet, isLandscape: width > height, columnCount: isTablet ? tabletColumnCount : 1 };
}
