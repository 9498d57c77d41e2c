import type { Links } from '@/services/Links';
import { createEmitter } from '@/utils/emitter';

export type FakeLinks = Links & {
  initialUrl: string | null;
  openedUrls: string[];
  openAppSettingsCount: number;
  /** Delivers a link to the running app. */
  emitUrl: (url: string) => void;
};

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    openAppSettingsCount: 0,
    emitUrl: incomingUrls.emit,
    subscribe: incomingUrls.subscribe,
    getInitialUrl: async () => links.initialUrl,
    openUrl: async (url) => {
      links.openedUrls.push(url);
    },
    openAppSettings: async () => {
      links.openAppSettingsCount += 1;
    },
  };
  return links;
}
