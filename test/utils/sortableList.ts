import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import Sortable from 'react-native-sortables';

/** The mocked ScrollView has no native tag, which Reanimated needs to observe the scroll offset. */
export function stubScrollViewTag() {
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
}

/** Reports the end of a drag. The gesture itself needs a layout engine, which Jest does not have. */
export async function dragRow(fromIndex: number, toIndex: number) {
  const { onDragEnd } = screen.UNSAFE_getByType(Sortable.Grid.type).props;
  await act(() => onDragEnd({ fromIndex, toIndex }));
}
