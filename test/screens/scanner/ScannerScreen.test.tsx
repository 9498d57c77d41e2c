import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { createBookmark, createCode, createSystem } from '../../../dev/fixtures/records';
import { createCodes } from '../../utils/createCodes';
import { fillField, pressControl } from '../../utils/interactions';
import { emitCameraFrame, renderScanner } from '../../utils/scanner';

jest.mock('expo-haptics');

const BOILER_URL = 'https://plant-a.local:443/scada/screens/boiler';
const SYSTEM_URL = 'https://plant-a.local/scada/valves/v204';

const data = {
  systems: [createSystem()],
  bookmarks: [createBookmark({ id: 'boiler' }), createBookmark({ id: 'pump', title: 'Pump', path: 'screens/pump' })],
  codes: [createCode({ bookmarkId: 'boiler', value: 'BOILER-2' }), createCode({ bookmarkId: 'pump', value: 'P-101' })],
};

beforeEach(() => jest.mocked(notificationAsync).mockClear());

test('a scan from the Viewer opens the next screen', async () => {
  const { services } = await renderScanner(data);
  await emitCameraFrame(services, 'P-101');
  await pressControl('Scan');

  await emitCameraFrame(services, 'BOILER-2');

  expect(services.site.requestedUrls.at(-1)).toBe(BOILER_URL);
});

describe('camera', () => {
  test('the first use prompts for the permission and starts the camera', async () => {
    const { services } = await renderScanner(data, { permission: 'undetermined' });

    expect(services.camera).toMatchObject({ promptCount: 1, isRunning: true });
  });

  test('a denied prompt is not repeated automatically', async () => {
    const { services } = await renderScanner(data, { permission: 'undetermined', promptResult: 'denied' });

    await act(async () => services.lifecycle.setState('background'));
    await act(async () => services.lifecycle.setState('active'));

    expect(services.camera.promptCount).toBe(1);
  });

  test('a denied permission can be requested again', async () => {
    const { services } = await renderScanner(data, { permission: 'denied' });

    await pressControl('Allow camera');

    expect(services.camera.isRunning).toBe(true);
  });

  test('a camera that fails to start is reported', async () => {
    await renderScanner(data, { isAvailable: false });

    expect(screen.getByRole('heading', { name: 'No camera available' })).toBeOnTheScreen();
  });

  test('Try again starts a camera that has become available', async () => {
    const { services } = await renderScanner(data, { isAvailable: false });
    services.camera.isAvailable = true;

    await pressControl('Try again');

    expect(services.camera.isRunning).toBe(true);
  });

  test('the torch can be turned on', async () => {
    const { services } = await renderScanner(data);

    await pressControl('Turn light on');

    expect(services.camera.isTorchOn).toBe(true);
  });

  test('the camera is off in the background', async () => {
    const { services } = await renderScanner(data);

    await act(async () => services.lifecycle.setState('background'));

    expect(services.camera.isRunning).toBe(false);
  });

  test('the camera is off below another route', async () => {
    const { services } = await renderScanner(data);
    await emitCameraFrame(services, 'walkdown://open?system=plant-z&path=');

    await pressControl('Import setup file');

    expect(services.camera.isRunning).toBe(false);
  });

  test('the camera is off after a match', async () => {
    const { services } = await renderScanner(data);

    await emitCameraFrame(services, 'BOILER-2');

    expect(services.camera.isRunning).toBe(false);
  });
});

describe('one action for each scan', () => {
  test.each([
    ['BOILER-2', 'success'],
    ['UNKNOWN', 'warning'],
  ])('repeated detections of %s give one %s haptic', async (value, feedbackType) => {
    const { services } = await renderScanner(data);

    await emitCameraFrame(services, value, value, value);

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([[feedbackType]]);
  });

  test('only the first of two matching codes in a frame opens', async () => {
    const { services } = await renderScanner(data);

    await emitCameraFrame(services, 'BOILER-2', 'P-101');

    expect(services.site.requestedUrls).toEqual([BOILER_URL]);
  });

  test.each([
    ['a result', 'UNKNOWN'],
    ['a dialog', SYSTEM_URL],
  ])('a code is ignored while %s is shown', async (_description, firstValue) => {
    const { services } = await renderScanner(data);

    await emitCameraFrame(services, firstValue, 'BOILER-2');

    expect(services.site.requestedUrls).toEqual([]);
  });

  test('Scan again accepts the next code', async () => {
    const { services } = await renderScanner(data);
    await emitCameraFrame(services, 'UNKNOWN');
    await pressControl('Scan again');

    await emitCameraFrame(services, 'BOILER-2');

    expect(services.site.requestedUrls).toEqual([BOILER_URL]);
  });
});

describe('typed code', () => {
  async function submitCode(text) {
    await pressControl('Type a code');
    await fillField('Code', text);
    await act(async () => fireEvent(screen.getByLabelText('Code'), 'submitEditing', { nativeEvent: { text } }));
  }

  test('Enter opens the bookmark of the code', async () => {
    const { services } = await renderScanner(data);

    await submitCode(' BOILER-2 ');

    expect(services.site.requestedUrls).toEqual([BOILER_URL]);
  });

  test('a result is shown without the camera permission', async () => {
    await renderScanner(data, { permission: 'blocked' });

    await submitCode('UNKNOWN');

    expect(screen.getByRole('heading', { name: 'No screen has this code' })).toBeOnTheScreen();
  });
});

describe('unknown code', () => {
  async function assignCodeToBoiler(services) {
    await emitCameraFrame(services, 'UNKNOWN');
    await pressControl('Assign to a bookmark');
    await pressControl('Boiler 2');
  }

  test('New bookmark opens the editor with the code', async () => {
    const { services } = await renderScanner(data);
    await emitCameraFrame(services, 'UNKNOWN');

    await pressControl('New bookmark');

    expect(screen.getByRole('button', { name: 'Remove code UNKNOWN' })).toBeOnTheScreen();
  });

  test('a bookmark with 20 codes rejects another', async () => {
    const { services, getStoredData } = await renderScanner({ ...data, codes: createCodes('boiler', 20) });

    await assignCodeToBoiler(services);

    expect(screen.getByText(/at most 20 codes/)).toBeOnTheScreen();
    expect(getStoredData().codes).toHaveLength(20);
  });

  test('a failed save keeps the code for another attempt', async () => {
    const { services } = await renderScanner(data);
    services.storage.isWriteFailing = true;

    await assignCodeToBoiler(services);

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign to a bookmark' })).toBeOnTheScreen();
  });

  test('a code of 513 characters cannot be assigned', async () => {
    const { services } = await renderScanner(data);

    await emitCameraFrame(services, 'A'.repeat(513));

    expect(screen.getByText(/The limit is 512 characters/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Assign to a bookmark' })).not.toBeOnTheScreen();
  });
});

describe('scanned URL', () => {
  test('a foreign URL is shown as an unknown code and not opened', async () => {
    const { services } = await renderScanner(data);

    await emitCameraFrame(services, 'https://other.test/scada/screens/boiler');

    expect(screen.getByRole('heading', { name: 'No screen has this code' })).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual([]);
  });

  test('a URL of a system opens after the confirmation', async () => {
    const { services } = await renderScanner(data);
    await emitCameraFrame(services, SYSTEM_URL);

    await pressControl('Open screen');

    expect(services.site.requestedUrls).toEqual(['https://plant-a.local:443/scada/valves/v204']);
  });

  test('a URL of two systems opens on the chosen system', async () => {
    const systems = [createSystem(), createSystem({ id: 'service', name: 'Plant A service', username: 'service' })];
    const { services } = await renderScanner({ ...data, systems });
    await emitCameraFrame(services, SYSTEM_URL);

    await pressControl('Plant A service');
    await pressControl('Open screen');

    expect(services.site.submissions).toMatchObject([{ username: 'service' }]);
  });
});
