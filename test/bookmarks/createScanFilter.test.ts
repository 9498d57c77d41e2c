import { createScanFilter, OUT_OF_VIEW_TIMEOUT_MS } from '@/bookmarks/createScanFilter';

const RUNNING = { isPaused: false };
const PAUSED = { isPaused: true };

jest.useFakeTimers();

function detectAfter(delayMs, filter, options) {
  jest.advanceTimersByTime(delayMs);
  return filter.acceptDetection('X', options);
}

test('a code that stays in view is accepted once', () => {
  const filter = createScanFilter();

  const results = Array.from({ length: 100 }, () => detectAfter(100, filter, RUNNING));

  expect(results.filter(Boolean)).toHaveLength(1);
});

test('a code is accepted again after it has been out of view', () => {
  const filter = createScanFilter();
  filter.acceptDetection('X', RUNNING);

  expect(detectAfter(OUT_OF_VIEW_TIMEOUT_MS, filter, RUNNING)).toBe(true);
});

test('another code is accepted without a delay', () => {
  const filter = createScanFilter();
  filter.acceptDetection('X', RUNNING);

  expect(filter.acceptDetection('Y', RUNNING)).toBe(true);
});

test('no code is accepted during a pause', () => {
  expect(createScanFilter().acceptDetection('X', PAUSED)).toBe(false);
});

test('an accepted code that stays in view during a pause is not accepted after it', () => {
  const filter = createScanFilter();
  filter.acceptDetection('X', RUNNING);
  detectAfter(OUT_OF_VIEW_TIMEOUT_MS - 1, filter, PAUSED);

  expect(detectAfter(OUT_OF_VIEW_TIMEOUT_MS - 1, filter, RUNNING)).toBe(false);
});

test('a code that comes into view during a pause is accepted after it', () => {
  const filter = createScanFilter();
  filter.acceptDetection('X', PAUSED);

  expect(filter.acceptDetection('X', RUNNING)).toBe(true);
});
