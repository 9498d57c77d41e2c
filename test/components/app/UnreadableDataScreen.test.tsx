import { screen } from '@testing-library/react-native';

import { DATA_KEY } from '@/store/persistence';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';

const TITLE = 'Your saved data can’t be read';
const STORED_TEXT = '{"formatVersion":1,"data":{"systems":[{"host":"plant-a.lo';

function renderWithUnreadableData(services = createFakeServices()) {
  services.storage.setString(DATA_KEY, STORED_TEXT);
  return renderApp({ services });
}

test('an unreadable value is reported at every start until the user continues', async () => {
  const { restartApp } = await renderWithUnreadableData();

  await restartApp();

  expect(screen.getByText(TITLE)).toBeVisible();
});

test('the app lock covers the report', async () => {
  const services = createFakeServices();
  services.biometrics.promptResult = 'canceled';

  await renderWithUnreadableData(services);

  expect(screen.getByText(TITLE, { hidden: true })).not.toBeVisible();
});

test('Share a copy shares the stored text unchanged', async () => {
  const { services } = await renderWithUnreadableData();

  await pressControl('Share a copy');

  expect(services.sharing.sharedFiles).toMatchObject([{ content: STORED_TEXT }]);
});

test('Start with no data opens the first run', async () => {
  await renderWithUnreadableData();

  await pressControl('Start with no data');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('Settings shares the preserved text after a later start', async () => {
  const { services, restartApp } = await renderWithUnreadableData();
  await pressControl('Start with no data');
  await restartApp();

  await pressControl('Settings', 'tab');
  await pressControl('Share unreadable data');

  expect(services.sharing.sharedFiles).toMatchObject([{ content: STORED_TEXT }]);
});

test('a copy that cannot be written is reported, and the screen stays', async () => {
  const { services } = await renderWithUnreadableData();
  services.storage.isWriteFailing = true;

  await pressControl('Start with no data');

  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(screen.getByText(TITLE)).toBeVisible();
});
