import { runInNewContext } from 'node:vm';

import { z } from 'zod';

import { createPageChannel } from '@/scada/viewer/pageChannel';
import { createEmptyReport } from '@/scada/viewer/pageProtocol';

jest.useFakeTimers();

const ORIGIN = 'https://plant-a.local';
const report = createEmptyReport(`${ORIGIN}/login`);

function openChannel() {
  const channel = createPageChannel(ORIGIN);
  const driver = { loadUrl: jest.fn(), loadHtml: jest.fn(), runScript: jest.fn() };
  channel.attachDriver(driver);
  channel.loadUrl(report.url);
  const [, token] = /startPageScript\("(.+?)"\)/.exec(channel.pageScript);
  return { channel, driver, message: JSON.stringify({ type: 'report', token, report }) };
}

test('a valid report is returned', () => {
  const { channel, message } = openChannel();

  expect(channel.receiveMessage(message, ORIGIN)).toEqual(report);
});

test.each(['', 'null', '{"type":"report"}', JSON.stringify({ type: 'report', token: 'guess', report })])(
  'the invalid message %# is ignored',
  (message) => {
    expect(openChannel().channel.receiveMessage(message, ORIGIN)).toBeNull();
  },
);

test('a report whose sender has another origin is ignored', () => {
  const { channel, message } = openChannel();

  expect(channel.receiveMessage(message, `${ORIGIN}:8443`)).toBeNull();
});

test('a report of an abandoned page is ignored', () => {
  const { channel, message } = openChannel();

  channel.abandonPage();

  expect(channel.receiveMessage(message, ORIGIN)).toBeNull();
});

test('a command without an answer resolves to null', async () => {
  const result = openChannel().channel.runCommand({ name: 'check_contact', url: ORIGIN }, z.boolean());

  jest.runAllTimers();

  expect(await result).toBeNull();
});

test.each([
  [ORIGIN, 1],
  ['http://plant-a.local', 0],
  ['https://plant-a.local:8443', 0],
  ['https://plant-a.local.example.com', 0],
])('a command that arrives in a document of %s runs %d times', (origin, expectedCallCount) => {
  const { channel, driver } = openChannel();
  const runWalkdownCommand = jest.fn();
  void channel.runCommand({ name: 'check_contact', url: ORIGIN }, z.boolean());

  runInNewContext(driver.runScript.mock.calls[0][0], { location: { origin }, window: { runWalkdownCommand } });

  expect(runWalkdownCommand).toHaveBeenCalledTimes(expectedCallCount);
});
