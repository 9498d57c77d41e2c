import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { NativeWebView } from '@/services/native/NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView() {
  const ref = createRef();
  const delegate = { handleEvent: jest.fn(), shouldStartLoad: jest.fn(() => false) };
  render(<NativeWebView ref={ref} profileId="profile-1" pageScript="true;" delegate={delegate} />);
  act(() => {
    ref.current.loadUrl('https://plant-a.local:443/scada/');
  });
  return { delegate, props: WebView.mock.lastCall[0] };
}

test('the session is isolated by profile on Android and by incognito on iOS', () => {
  const { profile, incognito } = renderWebView().props;

  expect({ profile, incognito }).toEqual(
    Platform.select({ android: { profile: 'profile-1' }, ios: { incognito: true } }),
  );
});

test.each([
  [{ code: 3, description: 'SSL error: The certificate authority is not trusted' }, 'certificate'],
  [{ code: -1202, description: 'Das Zertifikat für diesen Server ist ungültig.' }, 'certificate'],
  [{ code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' }, 'network'],
  [{ code: -1004, description: 'Could not connect to the server.' }, 'network'],
])('the error %j has the reason %s', (nativeEvent, reason) => {
  const { props, delegate } = renderWebView();

  props.onError({ nativeEvent, preventDefault: jest.fn() });

  expect(delegate.handleEvent).toHaveBeenCalledWith({ type: 'load_error', reason });
});

test.each([
  ['https://plant-a.local/scada/', 1],
  ['https://camera.local/image.jpg', 0],
])('a subresource certificate error for %s causes %d load errors', (url, expectedCount) => {
  const { props, delegate } = renderWebView();

  props.onLoadSubResourceError({ nativeEvent: { url } });

  expect(delegate.handleEvent).toHaveBeenCalledTimes(expectedCount);
});

test('the delegate decides about a main-frame navigation', () => {
  const request = { url: 'tel:112', ...Platform.select({ ios: { isTopFrame: true } }) };

  expect(renderWebView().props.onShouldStartLoadWithRequest(request)).toBe(false);
});
