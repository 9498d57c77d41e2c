import { screen } from '@testing-library/react-native';

import { createSystem } from '../../../dev/fixtures/records';
import { completeProgressTask } from '../../utils/completeProgressTask';
import { pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 9)));

async function openExport(systems = [createSystem()]) {
  const { services } = await renderApp({ data: { systems } });
  await pressControl('Settings');
  await pressControl('Share setup');
  return services;
}

test('the shared file is JSON and is named after the date', async () => {
  const { sharing } = await openExport();

  await pressControl('Share file');
  await completeProgressTask();

  expect(sharing.sharedFiles).toMatchObject([
    { fileName: 'walkdown-setup-2027-01-09.json', mimeType: 'application/json' },
  ]);
});

test('an export shows its progress', async () => {
  await openExport();

  await pressControl('Share file');

  expect(screen.getByRole('progressbar', { name: 'Creating the file…' })).toBeOnTheScreen();
});

test('a file that cannot be written is reported', async () => {
  const { sharing } = await openExport();
  sharing.isWriteFailing = true;

  await pressControl('Share file');
  await completeProgressTask();

  expect(screen.getByText('Couldn’t share the file')).toBeOnTheScreen();
});

test('without a system, there is nothing to share', async () => {
  await openExport([]);

  expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
});
