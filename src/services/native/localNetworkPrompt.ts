import type { AppLifecycle } from '../AppLifecycle';
import type { HttpClient } from '../HttpClient';

/** A request can fail before the prompt that it caused has appeared. */
const PROMPT_APPEARANCE_TIMEOUT_MS = 1000;

function waitUntilActive(lifecycle: AppLifecycle): Promise<void> {
  if (lifecycle.getState() === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Implements `retriesAfterPrompt`. iOS fails the first request to the local network while it prompts for the
 * permission. It has no API for that permission, so the `inactive` state is the only indication of the prompt.
 */
export function retryAfterLocalNetworkPrompt(http: HttpClient, lifecycle: AppLifecycle): HttpClient {
  return {
    sendGetRequest: async (request) => {
      if (!request.retriesAfterPrompt) return http.sendGetRequest(request);

      let hasPrompted = false;
      const unsubscribe = lifecycle.subscribe((state) => {
        if (state === 'inactive') hasPrompted = true;
      });
      const result = await http.sendGetRequest(request);
      if (result.type === 'failure' && result.reason === 'network') {
        await new Promise((resolve) => setTimeout(resolve, PROMPT_APPEARANCE_TIMEOUT_MS));
      }
      unsubscribe();
      if (result.type === 'response' || !hasPrompted) return result;

      await waitUntilActive(lifecycle);
      return http.sendGetRequest(request);
    },
  };
}
