import type { ViewStyle } from 'react-native';

import { sizes } from '@/constants/tokens';

/** Full width on a phone, and a centered column on a tablet. */
export const readableColumn: ViewStyle = { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' };
