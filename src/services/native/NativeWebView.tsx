import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewProps as LibraryProps } from 'react-native-webview';

import type { ConnectionFailureReason } from '../HttpClient';
import type { WebViewProps } from '../WebView';

type UrlEvent = { nativeEvent: { url: string } };

// NSURLErrorSecureConnectionFailed to NSURLErrorClientCertificateRequired.
const IOS_TLS_ERROR_CODES = { highest: -1200, lowest: -1206 };

// A URL outside this list would go to another app without passing onShouldStartLoadWithRequest.
const ORIGIN_WHITELIST = ['*'];

function toFailureReason({ code, description }: { code: number; description: string }): ConnectionFailureReason {
  const isIosTlsError = code <= IOS_TLS_ERROR_CODES.highest && code >= IOS_TLS_ERROR_CODES.lowest;
  return isIosTlsError || description.startsWith('SSL error: ') ? 'certificate' : 'network';
}

export function NativeWebView({ ref, profileId, pageScript, delegate }: WebViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const mainFrameUrl = useRef('');
  const [source, setSource] = useState<LibraryProps['source']>();
  const isAndroid = Platform.OS === 'android';

  useImperativeHandle(
    ref,
    () => ({
      loadUrl: (uri) => {
        mainFrameUrl.current = new URL(uri).href;
        setSource({ uri });
      },
      loadHtml: (html, baseUrl) => setSource({ html, baseUrl }),
      runScript: (script) => webViewRef.current?.injectJavaScript(script),
    }),
    [],
  );

  function handleUrlChange({ nativeEvent }: UrlEvent): void {
    delegate.handleEvent({ type: 'url_changed', url: nativeEvent.url });
  }

  function handleProcessTermination(): void {
    delegate.handleEvent({ type: 'process_terminated' });
  }

  if (!source) return null;
  return (
    <WebView
      ref={webViewRef}
      source={source}
      // On Android, `incognito` deletes the cookies of every web view if the engine has no profile support.
      {...(isAndroid ? { profile: profileId } : { incognito: true })}
      injectedJavaScriptBeforeContentLoaded={pageScript}
      injectedJavaScript={pageScript}
      originWhitelist={ORIGIN_WHITELIST}
      // In desktop mode, an iPad ignores the viewport tag.
      contentMode="mobile"
      textZoom={100}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      automaticallyAdjustContentInsets={false}
      mediaCapturePermissionGrantType="deny"
      saveFormDataDisabled
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        // Android omits isTopFrame, and does not ask about http(s) frames.
        if (!isAndroid && !isTopFrame) return true;
        mainFrameUrl.current = url;
        return delegate.shouldStartLoad(url);
      }}
      // Android emits onLoadStart when the URL is committed. iOS emits it before the request.
      onLoadStart={isAndroid ? handleUrlChange : undefined}
      onLoad={isAndroid ? undefined : handleUrlChange}
      onMessage={({ nativeEvent: { data, url } }) => delegate.handleEvent({ type: 'message', data, senderUrl: url })}
      onHttpError={({ nativeEvent: { url, statusCode } }) =>
        delegate.handleEvent({ type: 'http_error', url, httpStatus: statusCode })
      }
      onError={(event) => {
        event.preventDefault();
        delegate.handleEvent({ type: 'load_error', reason: toFailureReason(event.nativeEvent) });
      }}
      // Android reports the certificate error of a redirect target, or of a link, as that of a subresource.
      onLoadSubResourceError={({ nativeEvent: { url } }) => {
        if (url === mainFrameUrl.current) delegate.handleEvent({ type: 'load_error', reason: 'certificate' });
      }}
      onOpenWindow={({ nativeEvent }) => delegate.handleEvent({ type: 'window_requested', url: nativeEvent.targetUrl })}
      onRenderProcessGone={handleProcessTermination}
      onContentProcessDidTerminate={handleProcessTermination}
    />
  );
}
