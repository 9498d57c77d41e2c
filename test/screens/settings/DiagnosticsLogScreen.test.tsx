import { screen } from '@testing-library/react-native';

import { pressControl } from '../../utils/interactions';
import { openSettings } from './openSettings';

const timing = { type: 'timing', operation: 'screen_open', durationMs: 1234 } as const;
const crash = { type: 'crash', source: 'global_handler', errorKind: 'type' } as const;

async function openLog(events, settings = {}) {
  const app = await openSettings(settings);
  app.services.diagnostics.clearLog();
  for (const event of events) app.services.diagnostics.send(event);
  await pressControl('Diagnostics log');
  return app;
}

test('a timing is listed with its duration', async () => {
  await openLog([timing]);

  expect(screen.getByText('Screen opened')).toBeOnTheScreen();
  expect(screen.getByText('1,234 ms')).toBeOnTheScreen();
});

test('a crash is listed with its error kind', async () => {
  await openLog([crash]);

  expect(screen.getByText('App crash')).toBeOnTheScreen();
  expect(screen.getByText(/Type error$/)).toBeOnTheScreen();
});

test('Share log shares every entry, most recent first', async () => {
  const { services } = await openLog([timing, crash]);

  await pressControl('Share log');

  const { entries } = JSON.parse(services.sharing.sharedFiles[0].content);
  expect(entries).toMatchObject([{ event: crash }, { event: timing }]);
});

test('a failed share is reported', async () => {
  const { services } = await openLog([timing]);
  jest.spyOn(services.sharing, 'shareTextFile').mockRejectedValue(new Error('No space left on device'));

  await pressControl('Share log');

  expect(screen.getByText(/Couldn’t share the file/)).toBeVisible();
});

test('confirming Clear log empties the log', async () => {
  const { services } = await openLog([timing]);

  await pressControl('Clear log');
  await pressControl('Clear log');

  expect(screen.getByText('Nothing recorded yet')).toBeVisible();
  expect(services.diagnostics.readLog()).toEqual([]);
});

test('a log with entries says that diagnostics are off', async () => {
  await openLog([timing], { diagnosticsEnabled: false });

  expect(screen.getByText('Diagnostics are off')).toBeVisible();
});

test('an empty log offers to turn diagnostics on', async () => {
  const { getStoredData } = await openLog([], { diagnosticsEnabled: false });

  await pressControl('Turn on diagnostics');

  expect(getStoredData().settings.diagnosticsEnabled).toBe(true);
});
