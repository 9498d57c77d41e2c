import type { z } from 'zod';

import type { WebViewDriver } from '@/services/WebView';
import { createId } from '@/utils/createId';
import { parseJson } from '@/utils/parseJson';

import { parseUrl } from '../urls';
import { type PageCommand, pageMessageSchema, type PageReport } from './pageProtocol';
import { PAGE_SCRIPT_BUNDLE } from './pageScript.generated';

/** The connection to the page script in one web view. */
export type PageChannel = {
  pageScript: string;
  attachDriver: (driver: WebViewDriver | null) => void;
  /** Whether events belong to the document of the last `loadUrl` or its successors. */
  isPageCurrent: () => boolean;
  /** Ignores the displayed page from now on. Pending commands are never resolved. */
  abandonPage: () => void;
  /**
   * Replaces the page with an empty document of the system's origin. Every load starts with it: both
   * platforms ignore a URL that equals the current one, and keep the document if only the fragment differs.
   */
  loadBootstrapDocument: () => Promise<void>;
  loadUrl: (url: string) => void;
  injectPageScript: () => void;
  /** The command runs only in a document of the system's origin. */
  runCommand: <Result>(command: PageCommand, resultSchema: z.ZodType<Result>) => Promise<Result>;
  /** Returns the report in the message, if it is valid and from the current page. */
  receiveMessage: (data: string, senderUrl: string) => PageReport | null;
};

export function createPageChannel(systemOrigin: string): PageChannel {
  // Frames of any origin can post messages, but only the main frame receives the token.
  const token = createId();
  const pageScript = `(function () {${PAGE_SCRIPT_BUNDLE}pageScript.startPageScript("${token}");})(); true;`;
  const resultListeners = new Map<number, (result: unknown) => void>();
  let nextCommandId = 0;
  let driver: WebViewDriver | null = null;
  let pendingBootstrap: { title: string; resolve: () => void } | null = null;
  let isPageCurrent = false;

  function sendPendingBootstrap(): void {
    if (!pendingBootstrap) return;
    const html = `<!doctype html><title>${pendingBootstrap.title}</title><link rel="icon" href="data:,">`;
    // The query keeps this URL distinct from a bookmark of the origin's root.
    driver?.loadHtml(html, `${systemOrigin}/?walkdown-bootstrap`);
  }

  function abandonPage(): void {
    isPageCurrent = false;
    pendingBootstrap = null;
    resultListeners.clear();
  }

  return {
    pageScript,
    abandonPage,
    isPageCurrent: () => isPageCurrent,
    attachDriver: (newDriver) => {
      driver = newDriver;
      sendPendingBootstrap();
    },
    loadBootstrapDocument: () =>
      new Promise((resolve) => {
        abandonPage();
        pendingBootstrap = { title: createId(), resolve };
        sendPendingBootstrap();
      }),
    loadUrl: (url) => {
      isPageCurrent = true;
      driver?.loadUrl(url);
    },
    injectPageScript: () => driver?.runScript(pageScript),
    runCommand: (command, resultSchema) =>
      new Promise((resolve) => {
        const commandId = nextCommandId++;
        resultListeners.set(commandId, (result) => {
          const parsedResult = resultSchema.safeParse(result);
          resultListeners.delete(commandId);
          if (parsedResult.success) resolve(parsedResult.data);
        });
        // The document can change before the script arrives, and no page can forge location.origin.
        const call = `window.runWalkdownCommand(${commandId}, ${JSON.stringify(command)})`;
        driver?.runScript(`if (location.origin === ${JSON.stringify(systemOrigin)}) ${call}; true;`);
      }),
    receiveMessage: (data, senderUrl) => {
      const message = parseJson(data, pageMessageSchema);
      if (message?.token !== token) return null;
      if (message.type === 'result') {
        resultListeners.get(message.commandId)?.(message.result);
        return null;
      }

      const { report } = message;
      if (report.title === pendingBootstrap?.title && report.readyState === 'complete') {
        pendingBootstrap.resolve();
        pendingBootstrap = null;
      }
      const isFromReportedOrigin = parseUrl(senderUrl)?.origin === parseUrl(report.url)?.origin;
      return isPageCurrent && isFromReportedOrigin ? report : null;
    },
  };
}
