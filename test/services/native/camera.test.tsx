import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera, CameraView as ExpoCameraView } from 'expo-camera';

import { createNativeCamera } from '@/services/native/camera';

const camera = createNativeCamera();

function renderCameraView() {
  const props = { isTorchOn: true, onCodeDetected: jest.fn(), onUnavailable: jest.fn() };
  render(<camera.CameraView {...props} />);
  return { ...props, libraryView: screen.UNSAFE_getByType(ExpoCameraView) };
}

describe.each([
  ['getPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
])('%s', (methodName, libraryMethodName) => {
  test.each([
    ['undetermined', true, 'undetermined'],
    ['granted', true, 'granted'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
    jest.spyOn(ExpoCamera, libraryMethodName).mockResolvedValueOnce({ status, canAskAgain });

    expect(await camera[methodName]()).toBe(expectedPermission);
  });
});

test.each([
  ['data on iOS', { type: 'datamatrix', data: 'P-101' }, { value: 'P-101', format: 'datamatrix' }],
  [
    'raw in preference to the display value',
    { type: 'qr', data: '101', raw: 'tel:101' },
    { value: 'tel:101', format: 'qr' },
  ],
  [
    'data if raw is missing on Android',
    { type: 'code128', data: 'P-101', raw: 'null' },
    { value: 'P-101', format: 'code128' },
  ],
  ['an unlisted type as other', { type: 'org.iso.Code39', data: 'P-101' }, { value: 'P-101', format: 'other' }],
])('a detection reports %s', (_description, result, expectedCode) => {
  const { libraryView, onCodeDetected } = renderCameraView();

  fireEvent(libraryView, 'barcodeScanned', result);

  expect(onCodeDetected).toHaveBeenCalledWith(expectedCode);
});

test.each([{ data: 'null', raw: 'null' }, { data: null }])('the detection %j without a value is dropped', (result) => {
  const { libraryView, onCodeDetected } = renderCameraView();

  fireEvent(libraryView, 'barcodeScanned', { type: 'qr', ...result });

  expect(onCodeDetected).not.toHaveBeenCalled();
});

test('a mount error is reported as unavailable', () => {
  const { libraryView, onUnavailable } = renderCameraView();

  fireEvent(libraryView, 'mountError', { message: 'Camera could not be started' });

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('isTorchOn enables the torch', () => {
  expect(renderCameraView().libraryView.props.enableTorch).toBe(true);
});
