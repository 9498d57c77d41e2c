import { createAppExitMonitor } from '@/lock/createAppExitMonitor';
import { trackSystemUiCalls } from '@/lock/trackSystemUiCalls';

import { createFakeServices } from '../../dev/fakes/createFakeServices';

function createTrackedServices() {
  const fakes = createFakeServices();
  jest.spyOn(fakes.printer, 'printPdf').mockResolvedValue();
  const exitMonitor = createAppExitMonitor(fakes.lifecycle);
  const onExit = jest.fn();
  exitMonitor.subscribe(onExit);
  return { services: trackSystemUiCalls(fakes, exitMonitor), lifecycle: fakes.lifecycle, onExit };
}

test.each([
  ['biometrics', 'authenticateUser', [{ promptMessage: 'Unlock', cancelLabel: 'Cancel' }]],
  ['secureStore', 'readProtectedSecret', ['key', 'Log in']],
  ['secureStore', 'writeProtectedSecret', ['key', '00ff', 'Link']],
  ['pickers', 'pickPhoto', []],
  ['pickers', 'pickDocument', [['application/json']]],
  ['sharing', 'shareTextFile', [{ fileName: 'log.txt', mimeType: 'text/plain', content: '' }]],
  ['sharing', 'sharePdf', ['file:///labels.pdf']],
  ['camera', 'requestPermission', []],
  ['bluetooth', 'requestPermission', []],
])('background during %s.%s is not an exit', async (serviceName, methodName, args) => {
  const { services, lifecycle, onExit } = createTrackedServices();

  const call = services[serviceName][methodName](...args);
  lifecycle.setState('background');
  await call;
  lifecycle.setState('active');

  expect(onExit).not.toHaveBeenCalled();
});

test.each([
  ['sharing', 'shareText', 'walkdown://open'],
  ['printer', 'printPdf', 'file:///labels.pdf'],
])('background directly after %s.%s has resolved is not an exit', async (serviceName, methodName, argument) => {
  const { services, lifecycle, onExit } = createTrackedServices();

  await services[serviceName][methodName](argument);
  lifecycle.setState('background');

  expect(onExit).not.toHaveBeenCalled();
});
