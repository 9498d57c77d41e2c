import type { FormLogin } from '../login/formLogin';
import { createEmptyReport, type PageReport } from './pageProtocol';
import type { ViewerEvent } from './viewerState';

export type PageTracker = {
  handleReport: (report: PageReport) => void;
  handleHttpError: (url: string, httpStatus: number) => void;
  handleUrlChange: (url: string) => void;
  wasTouched: () => boolean;
};

/** Joins the engine's events with the page's reports, and passes the result to the state and the form login. */
export function createPageTracker(formLogin: FormLogin, dispatch: (event: ViewerEvent) => void): PageTracker {
  let lastReport: PageReport | null = null;
  let httpErrorStatus: number | null = null;
  // The engine reports an error status before the first report of its document.
  let nextHttpErrorStatus: number | null = null;
  let wasTouched = false;

  function publishPage(report: PageReport, status: number | null): void {
    dispatch({
      type: 'page_changed',
      page: { url: report.url, title: report.title, hasLoginForm: report.form !== null },
    });
    dispatch({ type: 'http_status_changed', httpErrorStatus: status });
    formLogin.handlePage(report, status);
  }

  return {
    wasTouched: () => wasTouched,
    handleReport: (report) => {
      const previousReport = lastReport?.documentId === report.documentId ? lastReport : null;
      lastReport = report;
      if (!previousReport) {
        httpErrorStatus = nextHttpErrorStatus;
        nextHttpErrorStatus = null;
      }
      if (report.interactionCount > (previousReport?.interactionCount ?? 0)) {
        wasTouched = true;
        formLogin.handleTouch();
        dispatch({ type: 'page_touched' });
      }
      publishPage(report, nextHttpErrorStatus ?? httpErrorStatus);
    },
    handleHttpError: (url, httpStatus) => {
      nextHttpErrorStatus = httpStatus;
      // An error response without a body runs no script, and so sends no report.
      publishPage(createEmptyReport(url), httpStatus);
    },
    // This also covers documents that run no script, such as a PDF file.
    handleUrlChange: (url) => {
      if (lastReport && url !== lastReport.url)
        dispatch({ type: 'page_changed', page: { url, title: '', hasLoginForm: false } });
    },
  };
}
