import type { HttpClient, HttpRequest, HttpResult } from '@/services/HttpClient';
import type { NetworkMonitor } from '@/services/NetworkMonitor';

export type FakeHttpClient = HttpClient & {
  requests: HttpRequest[];
  /** Answers each request while the device is online. */
  handleRequest: (request: HttpRequest) => HttpResult | Promise<HttpResult>;
};

export function createFakeHttpClient(network: NetworkMonitor): FakeHttpClient {
  const http: FakeHttpClient = {
    requests: [],
    handleRequest: () => ({ type: 'response', httpStatus: 200, authenticateHeader: null }),
    sendGetRequest: async (request) => {
      http.requests.push(request);
      return network.isOnline() ? http.handleRequest(request) : { type: 'failure', reason: 'network' };
    },
  };
  return http;
}
