import { act, screen } from '@testing-library/react-native';

import { createBookmark, createSystem } from '../../../dev/fixtures/records';
import { createHttpResponse, handleBasicRequest } from '../../utils/httpResponses';
import { pressControl } from '../../utils/interactions';
import { openSystemsList, pressSystemAction } from '../../utils/systemScreens';

test('without systems, explains what a system is', async () => {
  await openSystemsList({}, { systems: [] });

  expect(screen.getByText('No systems yet')).toBeOnTheScreen();
});

test.each([
  ['untested', 'Not tested'],
  ['reachable', 'Reachable'],
  ['unreachable', 'Unreachable'],
  ['auth_failed', 'Login failed'],
])('shows the status %s as "%s"', async (status, label) => {
  await openSystemsList({ status });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('lists the newest system first', async () => {
  const newestSystem = createSystem({ id: 'plant-b', name: 'Plant B', createdAt: '2027-02-01T08:00:00.000Z' });

  await openSystemsList({}, { systems: [createSystem(), newestSystem] });

  expect(screen.getAllByText(/^Plant [AB]$/)[0]).toHaveTextContent('Plant B');
});

test('the age of a status advances while the list is visible', async () => {
  await openSystemsList({ status: 'reachable', statusUpdatedAt: new Date().toISOString() });

  await act(async () => jest.advanceTimersByTime(5.5 * 60_000));

  expect(screen.getByText('5 min ago')).toBeOnTheScreen();
});

test('marks an auto-login system that has no password', async () => {
  await openSystemsList({ secretRef: null });

  expect(screen.getByText('No login saved')).toBeOnTheScreen();
});

test('does not mark a system without auto-login', async () => {
  await openSystemsList({ secretRef: null, autoLogin: false });

  expect(screen.queryByText('No login saved')).toBeNull();
});

test('a press on a system opens its editor', async () => {
  await openSystemsList();

  await pressControl('plant-a.local/scada');

  expect(screen.getByLabelText('Host')).toHaveDisplayValue('plant-a.local');
});

test('shows a running test', async () => {
  const { services } = await openSystemsList();
  services.http.handleRequest = () => new Promise(() => {});

  await pressSystemAction('Test connection');

  expect(screen.getByText('Testing…')).toBeOnTheScreen();
});

test('does not start a second test of a system while one is running', async () => {
  const { services } = await openSystemsList();
  services.http.handleRequest = () => new Promise(() => {});

  await pressSystemAction('Test connection');
  await pressSystemAction('Test connection');

  expect(services.http.requests).toHaveLength(1);
});

test('a failed test names its cause', async () => {
  const { services } = await openSystemsList();
  services.http.handleRequest = () => createHttpResponse(404);

  await pressSystemAction('Test connection');

  expect(screen.getByText(/Check the virtual folder/)).toBeOnTheScreen();
});

test('an anonymous success leaves a rejected login marked and says why', async () => {
  await openSystemsList({ status: 'auth_failed', loginState: 'rejected' });

  await pressSystemAction('Test connection');

  expect(screen.getByText('Login failed')).toBeOnTheScreen();
  expect(screen.getByText(/refused the saved login earlier/)).toBeOnTheScreen();
});

test('a Basic challenge prompts once for a protected password', async () => {
  const { services } = await openSystemsList({ requiresBiometrics: true });
  services.http.handleRequest = handleBasicRequest;

  await pressSystemAction('Test connection');

  expect(services.biometrics.promptCount).toBe(1);
  expect(screen.getByText('The server accepted your login.')).toBeOnTheScreen();
});

test('opens the start page of a system', async () => {
  const { services } = await openSystemsList();

  await pressSystemAction('Open start page');

  expect(services.site.requestedUrls[0]).toBe('https://plant-a.local:443/scada/');
});

test('starts a bookmark with the system selected', async () => {
  await openSystemsList({}, { systems: [createSystem({ id: 'other', name: 'Other' }), createSystem()] });

  await pressSystemAction('Add bookmark');

  expect(screen.getByRole('button', { name: 'System, Plant A' })).toBeOnTheScreen();
});

test('offers labels for a system that has bookmarks', async () => {
  await openSystemsList({}, { bookmarks: [createBookmark()] });

  await pressControl('More actions for Plant A');

  expect(screen.getByText('Print QR labels')).toBeOnTheScreen();
});

test('a canceled delete keeps the system', async () => {
  const { getStoredData } = await openSystemsList();

  await pressSystemAction('Delete');
  await pressControl('Cancel');

  expect(getStoredData().systems).toHaveLength(1);
});
