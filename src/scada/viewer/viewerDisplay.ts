import type { LoadFailure, LoginNotice, LoginStatus, ViewerState } from './viewerState';

export type ProgressStep = 'awaiting_biometrics' | 'connecting' | 'logging_in';

export type ViewerError = LoadFailure | 'no_access' | 'not_found' | 'server_error';

/** What the user sees. Only `page` shows the SCADA page undimmed and lets touches reach it. */
export type ViewerDisplay =
  | { type: 'progress'; step: ProgressStep }
  | { type: 'error'; error: ViewerError }
  | { type: 'verifying' }
  | { type: 'stale'; lastContactAt: number | null }
  | { type: 'page'; loginNotice: LoginNotice | null };

function toViewerError(httpStatus: number, loginStatus: LoginStatus): ViewerError {
  if (httpStatus === 401) return loginStatus === 'rejected' ? 'http_login_rejected' : 'http_login_required';
  if (httpStatus === 403) return 'no_access';
  return httpStatus === 404 || httpStatus === 410 ? 'not_found' : 'server_error';
}

export function getViewerDisplay(state: ViewerState): ViewerDisplay {
  const { phase, failure, httpErrorStatus, loginStatus, contact, lastContactAt } = state;

  if (failure) return { type: 'error', error: failure };
  if (loginStatus === 'logging_in') return { type: 'progress', step: 'logging_in' };
  // Some servers deliver their login form with an error status.
  if (httpErrorStatus && !state.page?.hasLoginForm) {
    return { type: 'error', error: toViewerError(httpErrorStatus, loginStatus) };
  }
  if (phase !== 'loaded') return { type: 'progress', step: phase };
  if (contact === 'lost') return { type: 'stale', lastContactAt };
  if (contact === 'verifying') return { type: 'verifying' };
  return { type: 'page', loginNotice: loginStatus === 'idle' || loginStatus === 'logged_in' ? null : loginStatus };
}
