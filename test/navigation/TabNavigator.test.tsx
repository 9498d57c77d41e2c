import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { pressControl } from '../utils/interactions';
import { renderViewer } from '../utils/viewerInteractions';

function getAncestorDisplayValues({ parent }) {
  return parent ? [StyleSheet.flatten(parent.props.style)?.display, ...getAncestorDisplayValues(parent)] : [];
}

test('a closed Viewer is not hidden with display: none, which destroys its web view on iOS', async () => {
  await renderViewer();

  await pressControl('Close');

  const webContent = screen.getByTestId('web-content', { includeHiddenElements: true });
  expect(getAncestorDisplayValues(webContent)).not.toContain('none');
});
