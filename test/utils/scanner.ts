import { act } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { pressControl } from './interactions';
import { renderApp } from './renderApp';

/** Renders the app with `cameraState` assigned to the fake camera, and opens the Scanner from Home. */
export async function renderScanner(data, cameraState = {}) {
  const services = createFakeServices();
  Object.assign(services.camera, cameraState);
  const app = await renderApp({ data, services });
  await pressControl('Scan');
  return app;
}

/** Emits one camera frame with a QR code for each of `values`. */
export async function emitCameraFrame({ camera }, ...values) {
  await act(async () => camera.emitFrame(values.map((value) => ({ value, format: 'qr' }))));
}
