import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';

export async function openSettings(settings = {}, records = {}) {
  const app = await renderApp({ data: { ...records, settings: { ...DEFAULT_SETTINGS, ...settings } } });
  await pressControl('Settings', 'tab');
  return app;
}
