import type { Unsubscribe } from '@/utils/emitter';

/**
 * `inactive` occurs on iOS only: in the app switcher, during a system prompt, and before each `background`.
 * Android reports `background` for any activity above the app, such as a picker or a permission dialog.
 */
export type LifecycleState = 'active' | 'inactive' | 'background';

/** The app's process and window. */
export type AppLifecycle = {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
  /** `listener` runs before the default handler, which terminates the app after a fatal error. */
  subscribeToUncaughtErrors: (listener: (error: unknown) => void) => Unsubscribe;
  /** The time since the launch, for the first call only: Android can mount the app again in a running process. */
  consumeStartupDurationMs: () => number | null;
  /** Hides the window's content in the app switcher. On Android, this also blocks screenshots. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
  /** Sets the color scheme of native UI: pickers, the share sheet, scroll indicators and the map. */
  setAppearance: (appearance: 'system' | 'light' | 'dark') => void;
};
