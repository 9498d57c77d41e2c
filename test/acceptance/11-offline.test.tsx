import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { pressControl } from '../utils/interactions';
import { renderViewer } from '../utils/viewerInteractions';

beforeEach(async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  await renderViewer({ services });
});

test('a bookmark that is opened offline shows the offline banner and Retry', () => {
  expect(screen.getByRole('alert', { name: /Offline/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the bookmark list is displayed offline', async () => {
  await pressControl('Close');

  expect(screen.getByText('Filling line 1')).toBeOnTheScreen();
});
