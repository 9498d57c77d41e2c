import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../utils/interactions';
import { advanceTime, FILLER, openFromHome, renderViewer } from '../../utils/viewerInteractions';

async function openAndCloseViewer() {
  const { services } = await renderViewer({ requiresBiometrics: true });
  await pressControl('Close');
  return services;
}

async function leaveAndReturn({ lifecycle }) {
  await act(async () => lifecycle.setState('background'));
  await act(async () => lifecycle.setState('active'));
}

test('one prompt serves the first and the next screen', async () => {
  const services = await openAndCloseViewer();

  await openFromHome(FILLER);

  expect(services.site.requestedUrls).toHaveLength(2);
  expect(services.biometrics.promptCount).toBe(1);
});

test('the next open after the background prompts again, although the session is logged in', async () => {
  const services = await openAndCloseViewer();
  await leaveAndReturn(services);

  await openFromHome(FILLER);

  expect(services.biometrics.promptCount).toBe(2);
});

test('the next open after the session was discarded prompts again', async () => {
  const services = await openAndCloseViewer();
  await advanceTime(300_000);

  await openFromHome(FILLER);

  expect(services.biometrics.promptCount).toBe(2);
});

test('a canceled prompt loads nothing and keeps the previous page covered', async () => {
  const services = await openAndCloseViewer();
  await leaveAndReturn(services);
  services.biometrics.promptResult = 'canceled';

  await openFromHome(FILLER);

  expect(services.site.requestedUrls).toHaveLength(1);
  expect(screen.queryByTestId('web-content')).not.toBeOnTheScreen();
});

test('an invalidated entry asks for the password again', async () => {
  const services = await openAndCloseViewer();
  await leaveAndReturn(services);
  services.secureStore.invalidateProtectedEntries();

  await openFromHome(FILLER);

  expect(screen.getByRole('button', { name: 'Enter password' })).toBeOnTheScreen();
});
