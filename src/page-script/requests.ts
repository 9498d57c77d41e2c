import type { AuthenticationResponse, Credentials } from '@/scada/viewer/pageProtocol';

const AUTHENTICATION_TIMEOUT_MS = 10_000;

/**
 * The engine answers one Basic or Digest challenge of this origin with `credentials`, and keeps
 * them for the session if they are accepted. No other origin receives them.
 */
export function requestAuthentication(url: string, credentials: Credentials | null): Promise<AuthenticationResponse> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    // The engine percent-decodes both arguments.
    const username = credentials && encodeURIComponent(credentials.username);
    const password = credentials && encodeURIComponent(credentials.password);
    request.open('GET', url, true, username, password);
    request.setRequestHeader('Cache-Control', 'no-cache');
    request.timeout = AUTHENTICATION_TIMEOUT_MS;
    request.addEventListener('loadend', () => {
      const challenge = request.status === 401 ? request.getResponseHeader('WWW-Authenticate') : null;
      resolve({ httpStatus: request.status, hasChallenge: /\b(basic|digest)\b/i.test(challenge ?? '') });
    });
    request.send();
  });
}

export function checkContact(url: string): Promise<boolean> {
  return fetch(url, { credentials: 'omit', redirect: 'manual', cache: 'no-store', method: 'HEAD' }).then(
    () => true,
    () => false,
  );
}
