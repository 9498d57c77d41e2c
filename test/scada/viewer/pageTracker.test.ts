import { createEmptyReport } from '@/scada/viewer/pageProtocol';
import { createPageTracker } from '@/scada/viewer/pageTracker';
import { INITIAL_VIEWER_STATE, reduceViewerState } from '@/scada/viewer/viewerState';

jest.useFakeTimers();

const FIRST_URL = 'https://plant-a.local/scada/first';
const SECOND_URL = 'https://plant-a.local/scada/second';

function createTracker() {
  let state = INITIAL_VIEWER_STATE;
  const tracker = createPageTracker({ handlePage: jest.fn(), handleTouch: jest.fn() }, (event) => {
    state = reduceViewerState(state, event);
  });
  return {
    ...tracker,
    getState: () => state,
    reportDocument: (url) => tracker.handleReport({ ...createEmptyReport(url), documentId: url }),
  };
}

test('URL events that arrive after the report of a later URL leave that URL displayed', () => {
  const tracker = createTracker();
  tracker.reportDocument(SECOND_URL);

  tracker.handleUrlChange(FIRST_URL);
  tracker.handleUrlChange(SECOND_URL);

  expect(tracker.getState().page.url).toBe(SECOND_URL);
});

test('an error status that arrives after the report of its document applies only to that document', () => {
  const tracker = createTracker();
  tracker.reportDocument(FIRST_URL);
  tracker.handleHttpError(FIRST_URL, 403);
  expect(tracker.getState().httpErrorStatus).toBe(403);

  tracker.reportDocument(SECOND_URL);

  expect(tracker.getState().httpErrorStatus).toBeNull();
});
