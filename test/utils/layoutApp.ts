import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createBookmark, createLayout, createSystem } from '../../dev/fixtures/records';
import { pressControl } from './interactions';
import { PHONE_SIZE, renderApp } from './renderApp';

export const LAYOUT = createLayout({ id: 'ground-floor' });

export function createPinnedBookmark(overrides = {}) {
  return createBookmark({ layoutId: LAYOUT.id, pinX: 0.5, pinY: 0.5, ...overrides });
}

/** Renders the app with Home showing its Layout view. */
export async function renderLayoutView({
  layouts = [LAYOUT],
  bookmarks = [],
  hasImages = true,
  windowSize = PHONE_SIZE,
} = {}) {
  const services = createFakeServices();
  if (hasImages) for (const { imageUri } of layouts) await services.files.writeImageBase64(imageUri, btoa(imageUri));
  const settings = { ...DEFAULT_SETTINGS, defaultHome: 'layout' };
  return renderApp({ services, windowSize, data: { systems: [createSystem()], layouts, bookmarks, settings } });
}

/** Answers the sheet that asks for the source of an image. */
export async function pickImage(services, { source = 'Choose from files', ...overrides } = {}) {
  const uri = 'file:///cache/plan.png';
  services.imageProcessor.images.set(uri, { width: 3000, height: 2000 });
  services.pickers.pickedFile = { uri, fileName: 'Boiler_house.png', sizeBytes: 400_000, ...overrides };
  await pressControl(source);
}
