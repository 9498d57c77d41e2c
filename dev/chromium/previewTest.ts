import { test as baseTest, type Locator, type Page } from '@playwright/test';

import type { AppData } from '@/store/schemas/appData';
import { createTranslator, type Translate } from '@/translations/createTranslator';

const STORED_DATA_KEY = 'storage.data';

/** Operates the browser preview. Inside `page.evaluate`, the global `fakes` holds the fake services. */
export type Preview = {
  /** Opens the app with the sample data, after applying the changes that `getChanges` returns. */
  openApp: (getChanges?: (sampleData: AppData) => Partial<AppData>) => Promise<void>;
  openFreshInstall: () => Promise<void>;
  /** The topmost visible control whose accessible name starts with `name`. */
  getControl: (name: string) => Locator;
  pressControl: (name: string) => Promise<void>;
  fillField: (label: string, text: string) => Promise<void>;
  waitForText: (text: string) => Promise<void>;
};

function createPreview(page: Page): Preview {
  function getControl(name: string): Locator {
    const options = { name: new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(,? |$)`) };
    const roles = ['button', 'tab', 'radio', 'switch', 'checkbox'] as const;
    return roles
      .map((role) => page.getByRole(role, options))
      .reduce((locator, alternative) => locator.or(alternative))
      .last();
  }

  async function openApp(getChanges?: (sampleData: AppData) => Partial<AppData>): Promise<void> {
    await page.goto('/');
    await page.getByRole('tablist').waitFor({ timeout: 120_000 });
    if (!getChanges) return;

    const storedText = await page.evaluate((key) => localStorage.getItem(key), STORED_DATA_KEY);
    const storedValue = JSON.parse(String(storedText)) as { data: AppData };
    const value = JSON.stringify({ ...storedValue, data: { ...storedValue.data, ...getChanges(storedValue.data) } });
    await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key: STORED_DATA_KEY, value });
    await page.reload();
  }

  return {
    openApp,
    openFreshInstall: async () => {
      await openApp();
      await getControl('Open dev panel').click();
      await getControl('Fresh install').click();
    },
    getControl,
    pressControl: (name) => getControl(name).click(),
    fillField: (label, text) =>
      page
        .locator('input:visible')
        .and(page.getByLabel(label, { exact: true }))
        .last()
        .fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).last().waitFor(),
  };
}

/** `t` translates into the language of the Playwright project, so that one script serves every language. */
export const test = baseTest.extend<{ preview: Preview; t: Translate }>({
  preview: ({ page }, provideFixture) => provideFixture(createPreview(page)),
  t: ({ locale }, provideFixture) => provideFixture(createTranslator(locale?.startsWith('de') ? 'de' : 'en')),
});
