import type { Page } from '@playwright/test';

import type { Account } from '../../../dev/fixtures/accounts';

type LoginSelectors = Record<keyof Account | 'submit', string>;

/** Runs in the page. Returns false until the form is rendered and its submit button is enabled. */
function trySubmit({ account, selectors }: { account: Account; selectors: LoginSelectors }): boolean {
  for (const fieldName of ['username', 'password'] as const) {
    const input = document.querySelector<HTMLInputElement>(selectors[fieldName]);
    if (!input?.checkVisibility()) return false;
    input.value = account[fieldName];
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }

  const submitButton = document.querySelector<HTMLElement>(`${selectors.submit}:enabled`);
  submitButton?.click();
  return submitButton !== null;
}

/** Polls on every animation frame. A locator retries at up to 500 ms intervals, which would slow the baseline. */
export async function submitLoginForm(page: Page, account: Account, selectors: LoginSelectors): Promise<void> {
  await page.waitForFunction(trySubmit, { account, selectors });
}
