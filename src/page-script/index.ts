import type { PageCommand, PageMessage } from '@/scada/viewer/pageProtocol';

import { startPageObserver } from './pageObserver';
import { runCommand } from './runCommand';

declare global {
  var ReactNativeWebView: { postMessage: (data: string) => void };
  var runWalkdownCommand: ((commandId: number, command: PageCommand) => void) | undefined;
}

function sendMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Android injects the script more than once per document. `token` marks messages as coming from the main frame. */
export function startPageScript(token: string): void {
  if (window.runWalkdownCommand) return;

  const observer = startPageObserver((report) => sendMessage({ type: 'report', token, report }));
  window.runWalkdownCommand = (commandId, command) => {
    void runCommand(observer, command, (result) => sendMessage({ type: 'result', token, commandId, result }));
  };
}
