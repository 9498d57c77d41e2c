import { createEmptyReport, type Credentials, type PageCommand, type PageReport } from '@/scada/viewer/pageProtocol';
import type { WebViewDriver, WebViewEvent, WebViewProps } from '@/services/WebView';
import { createId } from '@/utils/createId';

import { ACCOUNTS } from '../fixtures/accounts';
import type { ScriptedPage, ScriptedSite } from './scriptedSite';

const LOGIN_FORM = { formId: 1, step: 'both', isRecognized: true, canSubmit: true } as const;

/** Answers the Viewer as a web view with the page script would, in a session of its own. */
export function createScriptedDriver(
  site: ScriptedSite,
  { profileId, pageScript, delegate }: Omit<WebViewProps, 'ref'>,
): WebViewDriver & ScriptedPage {
  const token = /startPageScript\("(.+?)"\)/.exec(pageScript)?.[1];
  let isLoggedIn = false;
  let requestedUrl = '';
  let report = createEmptyReport('about:blank');

  function emitEvent(event: WebViewEvent): void {
    void Promise.resolve().then(() => delegate.handleEvent(event));
  }

  function postMessage(message: object): void {
    emitEvent({ type: 'message', data: JSON.stringify({ ...message, token }), senderUrl: new URL(report.url).origin });
  }

  function showDocument(url: string, fields: Partial<PageReport>): void {
    report = { ...createEmptyReport(url), documentId: createId(), ...fields };
    postMessage({ type: 'report', report });
  }

  function loadUrl(url: string): void {
    const loadResult = site.network.isOnline() ? site.loadResult : 'network';
    requestedUrl = new URL(url).href;
    if (loadResult === 'no_answer') return;
    if (typeof loadResult === 'string') return emitEvent({ type: 'load_error', reason: loadResult });

    if (site.login === 'form' && !isLoggedIn) return showDocument(new URL('/login', url).href, { form: LOGIN_FORM });
    const httpStatus = site.login === 'http' && !isLoggedIn ? 401 : loadResult;
    if (httpStatus >= 400) emitEvent({ type: 'http_error', url: requestedUrl, httpStatus });
    showDocument(requestedUrl, { title: 'Process screen' });
  }

  function submitCredentials(credentials: Credentials): void {
    site.submissions.push(credentials);
    isLoggedIn = ACCOUNTS.some(
      ({ username, password }) => username === credentials.username && password === credentials.password,
    );
  }

  function runCommand(commandId: number, command: PageCommand): void {
    function postResult(result: unknown): void {
      postMessage({ type: 'result', commandId, result });
    }

    if (command.name === 'check_contact')
      return postResult(site.network.isOnline() && typeof site.loadResult === 'number');
    if (command.credentials) submitCredentials(command.credentials);
    if (command.name === 'request_authentication') {
      const hasChallenge = site.login === 'http' && !isLoggedIn;
      return postResult({ httpStatus: hasChallenge ? 401 : 200, hasChallenge });
    }
    postResult('submitted');
    loadUrl(requestedUrl);
  }

  return {
    profileId,
    delegate,
    loadUrl: (url) => {
      site.requestedUrls.push(url);
      if (new URL(url).href !== report.url) loadUrl(url);
    },
    loadHtml: (html, baseUrl) => showDocument(baseUrl, { title: /<title>(.*)<\/title>/.exec(html)?.[1] }),
    runScript: (script) => {
      const [, commandId, commandText] = /^if .* window\.runWalkdownCommand\((\d+), (.*)\); true;$/.exec(script) ?? [];
      if (commandText) runCommand(Number(commandId), JSON.parse(commandText) as PageCommand);
    },
    followLink: (url) => {
      postMessage({ type: 'report', report: { ...report, interactionCount: 1 } });
      if (delegate.shouldStartLoad(url)) loadUrl(url);
    },
  };
}
