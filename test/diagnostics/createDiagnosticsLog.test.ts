import { createDiagnosticsLog, MAX_LOG_ENTRY_COUNT } from '@/diagnostics/createDiagnosticsLog';

import { createStoreFakes } from '../utils/createTestStore';

function createTiming(durationMs) {
  return { type: 'timing', operation: 'screen_open', durationMs } as const;
}

function createTestLog() {
  const { storage } = createStoreFakes();
  return { storage, log: createDiagnosticsLog(storage) };
}

test('a new log reads the events of an earlier one, most recent first', () => {
  const { storage, log } = createTestLog();
  const crash = { type: 'crash', source: 'global_handler', errorKind: 'type' } as const;
  log.send(createTiming(120));
  log.send(crash);

  const entries = createDiagnosticsLog(storage).readLog();

  expect(entries.map(({ event }) => event)).toEqual([crash, createTiming(120)]);
});

test('a full log drops its oldest entry', () => {
  const { log } = createTestLog();

  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index += 1) log.send(createTiming(index));

  expect(log.readLog()).toHaveLength(MAX_LOG_ENTRY_COUNT);
  expect(log.readLog().at(-1)?.event).toEqual(createTiming(1));
});

test('durationMs is rounded to whole milliseconds', () => {
  const { log } = createTestLog();

  log.send(createTiming(120.62));

  expect(log.readLog()[0].event).toEqual(createTiming(121));
});

test('a property outside the event type is not stored', () => {
  const { storage, log } = createTestLog();
  const event = { ...createTiming(120), url: 'https://plant-a.local/scada' };

  log.send(event);

  expect(storage.getAllKeys().map(storage.getString)).toEqual([expect.not.stringContaining('plant-a')]);
});

test('a failed write keeps the earlier entries and does not throw', () => {
  const { storage, log } = createTestLog();
  log.send(createTiming(120));
  storage.isWriteFailing = true;

  log.send(createTiming(240));

  expect(log.readLog().map(({ event }) => event)).toEqual([createTiming(120)]);
});

test('an unreadable log starts again with the next event', () => {
  const { storage, log } = createTestLog();
  log.send(createTiming(120));
  storage.setString(storage.getAllKeys()[0], '[{"id":');

  log.send(createTiming(240));

  expect(log.readLog().map(({ event }) => event)).toEqual([createTiming(240)]);
});
