import { screen } from '@testing-library/react-native';

import { createHttpResponse, getSentCredentials, handleBasicRequest } from '../../utils/httpResponses';
import { fillField, pressControl } from '../../utils/interactions';
import { fillNewSystem, openSystemEditor } from '../../utils/systemScreens';

test.each([
  [createHttpResponse(302), 'The login is checked when a screen opens.'],
  [createHttpResponse(403), 'No access'],
  [createHttpResponse(404), /Check the virtual folder/],
  [createHttpResponse(502), /error 502/],
  [{ type: 'failure', reason: 'timeout' }, /within 5 seconds/],
  [{ type: 'failure', reason: 'network' }, 'No connection'],
  [{ type: 'failure', reason: 'certificate' }, 'Certificate not trusted'],
] as const)('Test describes %j', async (httpResult, expectedText) => {
  const { services } = await openSystemEditor();
  services.http.handleRequest = () => httpResult;

  await pressControl('Test');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Test needs no name', async () => {
  await fillNewSystem();
  await fillField('Name', '');

  await pressControl('Test');

  expect(screen.getByText('Reachable')).toBeOnTheScreen();
});

test('Test answers a Basic challenge with the stored password', async () => {
  const { services } = await openSystemEditor();
  services.http.handleRequest = handleBasicRequest;

  await pressControl('Test');

  expect(screen.getByText('The server accepted your login.')).toBeOnTheScreen();
});

test.each([
  ['Host', 'plant-b.local'],
  ['Port', '8443'],
])('Test does not send the stored password after a change of %s', async (label, text) => {
  const { services } = await openSystemEditor();
  services.http.handleRequest = handleBasicRequest;
  await fillField(label, text);

  await pressControl('Test');

  expect(screen.getByText('Login needed')).toBeOnTheScreen();
  expect(getSentCredentials(services.http.requests)).toEqual([]);
});

test('the result disappears when a tested value changes', async () => {
  await openSystemEditor();
  await pressControl('Test');
  const result = screen.getByText('Reachable');

  await fillField('Virtual folder', 'hmi');

  expect(result).not.toBeOnTheScreen();
});

test('a rejection of the stored login is recorded without Save', async () => {
  const { services, getStoredSystem } = await openSystemEditor({ username: 'unknown' });
  services.http.handleRequest = handleBasicRequest;

  await pressControl('Test');

  expect(getStoredSystem()).toMatchObject({ loginState: 'rejected' });
});

test('a rejection of an unsaved password does not change the stored system', async () => {
  const { services, getStoredSystem } = await openSystemEditor();
  services.http.handleRequest = handleBasicRequest;
  await fillField('Password', 'wrong');

  await pressControl('Test');

  expect(getStoredSystem()).toMatchObject({ status: 'untested', loginState: 'ready' });
});

test('a rejected password is saved as rejected and not sent again', async () => {
  const { services, getStoredSystem } = await fillNewSystem();
  services.http.handleRequest = handleBasicRequest;
  await fillField('Password', 'wrong');
  await pressControl('Test');

  await pressControl('Save');

  expect(getStoredSystem()).toMatchObject({ status: 'auth_failed', loginState: 'rejected' });
  expect(getSentCredentials(services.http.requests)).toEqual(['operator1:wrong']);
});

test('the list tests values that changed after the last Test', async () => {
  const { services, getStoredSystem } = await openSystemEditor();
  services.http.handleRequest = ({ url }) => createHttpResponse(url.endsWith('/hmi') ? 200 : 404);
  await pressControl('Test');
  await fillField('Virtual folder', 'hmi');

  await pressControl('Save');

  expect(getStoredSystem()).toMatchObject({ status: 'reachable' });
});
