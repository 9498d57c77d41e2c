import type { Page } from '@playwright/test';

import type { SystemAddress } from '@/store/schemas/system';

import type { Account } from '../../../dev/fixtures/accounts';

/** `readyText` is the whole text of an element that is visible on this screen only. */
type InteropScreen = { path: string; readyText: string };

export type InteropClient = {
  name: string;
  address: SystemAddress;
  account: Account;
  authentication: 'form' | 'http';
  isResponsive: boolean;
  screens: [InteropScreen, InteropScreen];
  /** Counts login requests for `form`, and requests with a wrong password for `http`, since the server started. */
  getSubmissionCount: () => number;
  /** Reads the current state and does not wait. */
  isLoggedIn: (page: Page) => Promise<boolean>;
  /**
   * Submits `account` on a page that is loading a screen, and resolves when the session exists.
   * Does nothing for `http`, where the browser context needs `httpCredentials`.
   */
  logInWithSelectors: (page: Page) => Promise<void>;
  /** Present if the client shows its screens to guests and no login form by itself. */
  openLoginDialog?: (page: Page) => Promise<void>;
  /** A password form that is not a login. `open` expects a logged-in page at `path`. */
  neverFillForm?: { path: string; open: (page: Page) => Promise<void>; passwordSelector: string };
};
