import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createBookmark } from '../../dev/fixtures/records';
import { pressControl } from './interactions';

/** FlashList positions its recycled cells absolutely, so their order in the tree is not their order on screen. */
function getTopOffset(element) {
  if (!element) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent);
}

/** The accessible texts that match `pattern`, from top to bottom. */
export function getVisibleTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getTopOffset(first) - getTopOffset(second))
    .map((element) => element.props.children);
}

export async function pressBookmarkAction(bookmarkTitle: string, actionLabel: string) {
  await pressControl(`More actions for ${bookmarkTitle}`);
  await pressControl(actionLabel);
}

/** Bookmarks titled "Pump 0", "Pump 1" and so on. */
export function createPumpBookmarks(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createBookmark({ id: `pump-${index}`, title: `Pump ${index}`, sortIndex: index }),
  );
}
