import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

function renderInRoute({ isFocused }) {
  const navigation = { isFocused: () => isFocused };
  renderHook(() => useAnnouncement('Offline'), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a message outside any route is announced', () => {
  renderHook(() => useAnnouncement('Offline'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Offline');
});

test('a message in the focused route is announced', () => {
  renderInRoute({ isFocused: true });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Offline');
});

test('a message in an unfocused route is not announced', () => {
  renderInRoute({ isFocused: false });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
