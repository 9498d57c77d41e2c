import { screen } from '@testing-library/react-native';

import { createBookmark, createCode, createSystem } from '../../../dev/fixtures/records';
import { createCodes } from '../../utils/createCodes';
import { fillField, pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';
import { emitCameraFrame } from '../../utils/scanner';

async function renderBoilerEditor(codes) {
  const bookmarks = [createBookmark({ id: 'boiler' }), createBookmark({ id: 'pump', title: 'Pump', path: 'pump' })];
  const app = await renderApp({ data: { systems: [createSystem()], bookmarks, codes } });
  await pressControl('More actions for Boiler 2');
  await pressControl('Edit');
  return app;
}

async function addTypedCode(text) {
  await pressControl('Type a code');
  await fillField('Code', text);
  await pressControl('Add');
}

function getCodeCount() {
  return screen.queryAllByRole('button', { name: /^Remove code/ }).length;
}

test('a typed code is saved in normalized form', async () => {
  const { getStoredData } = await renderBoilerEditor([]);

  await addTypedCode(' BOILER-2 ');
  await pressControl('Save');

  expect(getStoredData().codes).toMatchObject([{ bookmarkId: 'boiler', value: 'BOILER-2', format: 'other' }]);
});

test('a scanned code is saved with its format', async () => {
  const { services, getStoredData } = await renderBoilerEditor([]);
  await pressControl('Scan a code');

  await emitCameraFrame(services, 'BOILER-2');
  await pressControl('Save');

  expect(getStoredData().codes).toMatchObject([{ bookmarkId: 'boiler', value: 'BOILER-2', format: 'qr' }]);
});

test('only the first of two codes in a frame is added', async () => {
  const { services } = await renderBoilerEditor([]);
  await pressControl('Scan a code');

  await emitCameraFrame(services, 'FIRST', 'SECOND');

  expect(screen.getByText('FIRST')).toBeOnTheScreen();
  expect(getCodeCount()).toBe(1);
});

test('a scanned duplicate is reported and the camera keeps running', async () => {
  const { services } = await renderBoilerEditor(createCodes('boiler', 1));
  await pressControl('Scan a code');

  await emitCameraFrame(services, 'CODE-1');

  expect(screen.getByText('This bookmark already has this code.')).toBeOnTheScreen();
  expect(services.camera.isRunning).toBe(true);
});

test('a typed duplicate is reported at the field', async () => {
  await renderBoilerEditor(createCodes('boiler', 1));

  await addTypedCode('CODE-1');

  expect(screen.getByRole('alert')).toHaveTextContent('This bookmark already has this code.');
});

test('a code of another bookmark is added and names that bookmark', async () => {
  await renderBoilerEditor([createCode({ bookmarkId: 'pump', value: 'P-101' })]);

  await addTypedCode('P-101');

  expect(screen.getByText('Also on Pump')).toBeOnTheScreen();
});

test('a code of this bookmark alone is not described as shared', async () => {
  await renderBoilerEditor(createCodes('boiler', 1));

  expect(screen.queryByText(/Also on/)).not.toBeOnTheScreen();
});

test('a removed code is deleted on save', async () => {
  const { getStoredData } = await renderBoilerEditor(createCodes('boiler', 2));

  await pressControl('Remove code CODE-1');
  await pressControl('Save');

  expect(getStoredData().codes).toMatchObject([{ value: 'CODE-2' }]);
});

test('the 20th code replaces the add buttons with the limit', async () => {
  await renderBoilerEditor(createCodes('boiler', 19));

  await addTypedCode('LAST');

  expect(screen.getByText(/at most 20 codes/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Scan|Type) a code$/ })).not.toBeOnTheScreen();
});

test('the scan sheet explains a denied permission', async () => {
  const { services } = await renderBoilerEditor([]);
  services.camera.permission = 'blocked';

  await pressControl('Scan a code');

  expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
});
