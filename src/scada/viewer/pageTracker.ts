import type { FormLogin } from '../login/formLogin';
import { isRequestedScreen } from './isRequestedScreen';
import { createEmptyReport, type PageReport } from './pageProtocol';
import type { ViewerEvent } from './viewerState';

/** Android delivers messages directly and engine events with the next frame, so a report can overtake an event. */
const MAX_EVENT_DELAY_MS = 250;

type PageTracker = {
  handleReport: (report: PageReport) => void;
  handleHttpError: (url: string, httpStatus: number) => void;
  handleUrlChange: (url: string) => void;
  wasTouched: () => boolean;
};

/** Joins the engine's events with the page's reports, and passes the result to the state and the form login. */
export function createPageTracker(
  formLogin: Pick<FormLogin, 'handlePage' | 'handleTouch'>,
  dispatchEvent: (event: ViewerEvent) => void,
): PageTracker {
  let lastReport: PageReport | null = null;
  let httpErrorStatus: number | null = null;
  let firstReportTime = 0;
  // The engine usually reports an error status before the first report of its document.
  let nextHttpErrorStatus: number | null = null;
  let wasTouched = false;

  function dispatchPage({ url, title, form }: PageReport): void {
    dispatchEvent({ type: 'page_changed', page: { url, title, hasLoginForm: form !== null } });
  }

  function hasOvertakenEvent(report: PageReport, eventUrl: string): boolean {
    const isRecent = Date.now() - firstReportTime < MAX_EVENT_DELAY_MS;
    return isRecent && report.submission === 'none' && isRequestedScreen(report.url, eventUrl);
  }

  function publishPage(report: PageReport, status: number | null): void {
    dispatchPage(report);
    dispatchEvent({ type: 'http_status_changed', httpErrorStatus: status });
    formLogin.handlePage(report, status);
  }

  return {
    wasTouched: () => wasTouched,
    handleReport: (report) => {
      const previousReport = lastReport?.documentId === report.documentId ? lastReport : null;
      lastReport = report;
      if (!previousReport) {
        firstReportTime = Date.now();
        httpErrorStatus = nextHttpErrorStatus;
        nextHttpErrorStatus = null;
      }
      if (report.interactionCount > (previousReport?.interactionCount ?? 0)) {
        wasTouched = true;
        formLogin.handleTouch();
        dispatchEvent({ type: 'page_touched' });
      }
      publishPage(report, nextHttpErrorStatus ?? httpErrorStatus);
    },
    handleHttpError: (url, httpStatus) => {
      if (lastReport && hasOvertakenEvent(lastReport, url)) {
        httpErrorStatus = httpStatus;
        return publishPage(lastReport, httpStatus);
      }
      nextHttpErrorStatus = httpStatus;
      // An error response without a body runs no script, and so sends no report.
      publishPage(createEmptyReport(url), httpStatus);
    },
    // This also covers documents that run no script, such as a PDF file.
    handleUrlChange: (url) => {
      if (lastReport) dispatchPage(url === lastReport.url ? lastReport : createEmptyReport(url));
    },
  };
}
