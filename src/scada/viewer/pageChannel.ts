import type { z } from 'zod';

import type { WebViewDriver } from '@/services/WebView';
import { createId } from '@/utils/createId';
import { parseJson } from '@/utils/parseJson';

import { parseUrl } from '../urls';
import { CONTACT_TIMEOUT_MS } from './heartbeat';
import { type PageCommand, pageMessageSchema, type PageReport } from './pageProtocol';
import { PAGE_SCRIPT_BUNDLE } from './pageScript.generated';

/** Keeps the URL of the bootstrap document distinct from a bookmark of the origin's root. */
const BOOTSTRAP_PATH = '/?walkdown-bootstrap';

// A document that unloads sends no result.
const COMMAND_TIMEOUTS_MS: Record<PageCommand['name'], number> = {
  fill_form: 10_000,
  request_authentication: 15_000,
  check_contact: CONTACT_TIMEOUT_MS,
};

/** The connection to the page script in one web view. */
export type PageChannel = {
  pageScript: string;
  attachDriver: (driver: WebViewDriver | null) => void;
  /** Whether events belong to the document of the last `loadUrl` or its successors. */
  isPageCurrent: () => boolean;
  /** Whether a web view is attached that is new or shows the bootstrap document. */
  isEmpty: () => boolean;
  /** Ignores the displayed page from now on. Pending commands resolve to null. */
  abandonPage: () => void;
  /**
   * Replaces the page with an empty document of the system's origin. It separates two loads: both
   * platforms ignore a URL that equals the current one, and keep the document if only the fragment differs.
   */
  loadBootstrapDocument: () => Promise<void>;
  loadUrl: (url: string) => void;
  injectPageScript: () => void;
  /** The command runs only in a document of the system's origin. Resolves to null without a valid result in time. */
  runCommand: <Result>(command: PageCommand, resultSchema: z.ZodType<Result>) => Promise<Result | null>;
  /** Returns the report in the message, if it is valid and from the current page. */
  receiveMessage: (data: string, senderUrl: string) => PageReport | null;
};

/** In its own events, Android can report the bootstrap document under a data: URL. */
export function isBootstrapUrl(url: string): boolean {
  return url.endsWith(BOOTSTRAP_PATH) || url.startsWith('data:text/html');
}

export function createPageChannel(systemOrigin: string): PageChannel {
  // Frames of any origin can post messages, but only the main frame receives the token.
  const token = createId();
  const pageScript = `(function () {${PAGE_SCRIPT_BUNDLE}pageScript.startPageScript("${token}");})(); true;`;
  const resultListeners = new Map<number, (result: unknown) => void>();
  let nextCommandId = 0;
  let driver: WebViewDriver | null = null;
  let pendingBootstrap: { title: string; resolve: () => void } | null = null;
  let isPageCurrent = false;
  let isEmpty = true;

  function sendPendingBootstrap(): void {
    if (!pendingBootstrap) return;
    const html = `<!doctype html><title>${pendingBootstrap.title}</title><link rel="icon" href="data:,">`;
    driver?.loadHtml(html, systemOrigin + BOOTSTRAP_PATH);
  }

  function abandonPage(): void {
    isPageCurrent = false;
    pendingBootstrap = null;
    for (const listener of resultListeners.values()) listener(null);
  }

  return {
    pageScript,
    abandonPage,
    isPageCurrent: () => isPageCurrent,
    isEmpty: () => driver !== null && isEmpty,
    attachDriver: (newDriver) => {
      driver = newDriver;
      sendPendingBootstrap();
    },
    loadBootstrapDocument: () =>
      new Promise((resolve) => {
        abandonPage();
        isEmpty = false;
        pendingBootstrap = { title: createId(), resolve };
        sendPendingBootstrap();
      }),
    loadUrl: (url) => {
      isPageCurrent = true;
      isEmpty = false;
      driver?.loadUrl(url);
    },
    injectPageScript: () => driver?.runScript(pageScript),
    runCommand: (command, resultSchema) =>
      new Promise((resolve) => {
        const commandId = nextCommandId++;
        const timer = setTimeout(() => resultListeners.get(commandId)?.(null), COMMAND_TIMEOUTS_MS[command.name]);
        resultListeners.set(commandId, (result) => {
          clearTimeout(timer);
          resultListeners.delete(commandId);
          resolve(resultSchema.safeParse(result).data ?? null);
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
        isEmpty = true;
        pendingBootstrap.resolve();
        pendingBootstrap = null;
      }
      const isFromReportedOrigin = parseUrl(senderUrl)?.origin === parseUrl(report.url)?.origin;
      return isPageCurrent && isFromReportedOrigin ? report : null;
    },
  };
}
