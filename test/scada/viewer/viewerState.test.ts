import { INITIAL_VIEWER_STATE, reduceViewerState } from '@/scada/viewer/viewerState';

const TOUCH = { type: 'page_touched' };

function createPageEvent(path) {
  return { type: 'page_changed', page: { url: `https://plant/${path}`, title: '', hasLoginForm: false } };
}

function getHistoryAfter(...events) {
  const opened = { type: 'opened', requestId: 'request', url: 'https://plant/boiler' };
  const { history } = [opened, ...events].reduce(reduceViewerState, INITIAL_VIEWER_STATE);
  return history.map((url) => url.replace('https://plant/', ''));
}

test('a redirect before the first touch adds no history entry', () => {
  expect(getHistoryAfter(createPageEvent('login'), createPageEvent('overview'))).toEqual(['boiler']);
});

test('a touch adds one history entry, however often the URL changes after it', () => {
  expect(getHistoryAfter(TOUCH, createPageEvent('trend?t=1'), createPageEvent('trend?t=2'))).toEqual([
    'boiler',
    'trend?t=2',
  ]);
});

test('a login by hand that leads to the opened screen adds no history entry', () => {
  expect(getHistoryAfter(createPageEvent('login'), TOUCH, createPageEvent('boiler'))).toEqual(['boiler']);
});

test('went_back keeps the first entry', () => {
  expect(getHistoryAfter({ type: 'went_back' })).toEqual(['boiler']);
});
