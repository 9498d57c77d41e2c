import { act, screen } from '@testing-library/react-native';

/** Advances the fake timers until no progress bar is shown. */
export async function completeProgressTask() {
  while (screen.queryByRole('progressbar')) await act(() => jest.advanceTimersByTimeAsync(10));
}
