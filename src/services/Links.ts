import type { Unsubscribe } from '@/utils/emitter';

/** URLs that enter and leave the app through the OS. */
export type Links = {
  /** The URL that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
};
