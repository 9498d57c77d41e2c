import type { Credentials } from '@/scada/viewer/pageProtocol';
import type { ConnectionFailureReason } from '@/services/HttpClient';
import type { NetworkMonitor } from '@/services/NetworkMonitor';
import type { WebViewDelegate } from '@/services/WebView';

/** A mounted scripted web view. */
export type ScriptedPage = {
  profileId: string;
  delegate: WebViewDelegate;
  /** Simulates a touch on a link. */
  followLink: (url: string) => void;
};

/** A SCADA web client without a DOM, for Jest. It accepts the test accounts. */
export type ScriptedSite = {
  network: NetworkMonitor;
  login: 'form' | 'http' | 'none';
  /** How every page load ends, apart from the login. With `no_answer` it never does. */
  loadResult: number | ConnectionFailureReason | 'no_answer';
  requestedUrls: string[];
  submissions: Credentials[];
  pages: ScriptedPage[];
};

export function createScriptedSite(network: NetworkMonitor): ScriptedSite {
  return { network, login: 'form', loadResult: 200, requestedUrls: [], submissions: [], pages: [] };
}
