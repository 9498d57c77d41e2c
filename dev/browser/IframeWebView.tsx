import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { WebViewDriver, WebViewEvent, WebViewProps } from '@/services/WebView';
import { createId } from '@/utils/createId';

import { SCADA_PORT } from '../ports';
import { toServerUrl } from '../scada-server/sampleHosts';
import { getConnectionFailureReason } from './getConnectionFailureReason';

/** What dev/scada-server/assets/bridge.js posts. `fixedWidth` is 0 for a responsive page. */
type BridgeMessage = { url: string } & (
  | { type: 'document_loaded'; httpStatus: number; fixedWidth: number }
  | { type: 'url_changed' }
  | { type: 'window_requested'; targetUrl: string }
  | { type: 'message'; data: string }
);

type Source = { loadId: string; serverUrl: string; sampleOrigin: string };

function getIframeStyle(viewWidth: number, fixedWidth: number): CSSProperties {
  const scale = viewWidth > 0 && fixedWidth > 0 ? viewWidth / fixedWidth : 1;
  const size = `${100 / scale}%`;
  return {
    position: 'absolute',
    width: size,
    height: size,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
  };
}

/** Shows the dev SCADA server under the origin of a sample system. It ignores the viewport tag and has no zoom. */
export function IframeWebView({ ref, profileId, pageScript, delegate }: WebViewProps): ReactNode {
  const { network } = useServices();
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [source, setSource] = useState<Source | null>(null);
  const [loadError, setLoadError] = useState<WebViewEvent | null>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const [fixedWidth, setFixedWidth] = useState(0);
  // A browser resolves every subdomain of localhost to loopback, and keeps cookies per host.
  const [serverOrigin] = useState(() => new URL(`http://${profileId}.localhost:${SCADA_PORT}`).origin);

  const [driver] = useState<WebViewDriver>(() => ({
    loadUrl,
    loadHtml: (html, baseUrl) => {
      const { title } = new DOMParser().parseFromString(html, 'text/html');
      const serverUrl = `${serverOrigin}/preview/blank?title=${encodeURIComponent(title)}`;
      setSource({ loadId: createId(), serverUrl, sampleOrigin: new URL(baseUrl).origin });
    },
    runScript: (script) => {
      const sampleOrigin = iframeRef.current?.dataset.sampleOrigin;
      if (!sampleOrigin) return;
      // A bookmark URL names the default port, which an origin omits.
      const serverScript = script
        .replaceAll(`${sampleOrigin}:443`, sampleOrigin)
        .replaceAll(sampleOrigin, serverOrigin);
      iframeRef.current?.contentWindow?.postMessage({ script: serverScript }, serverOrigin);
    },
  }));

  function loadUrl(url: string): void {
    const serverUrl = toServerUrl(url, serverOrigin);
    if (!network.isOnline()) setLoadError({ type: 'load_error', reason: 'network' });
    else if (serverUrl === null) setLoadError({ type: 'load_error', reason: getConnectionFailureReason(url) });
    else setSource({ loadId: createId(), serverUrl, sampleOrigin: new URL(url).origin });
  }

  const emitEvent = useEffectEvent((event: WebViewEvent) => delegate.handleEvent(event));

  const handleBridgeMessage = useEffectEvent(({ source: senderWindow, data: message }: MessageEvent<BridgeMessage>) => {
    if (!source || senderWindow !== iframeRef.current?.contentWindow) return;

    if (message.type === 'window_requested') return emitEvent({ type: 'window_requested', url: message.targetUrl });

    const url = message.url.replace(serverOrigin, source.sampleOrigin);
    if (message.type === 'message') {
      emitEvent({ type: 'message', data: message.data.replaceAll(serverOrigin, source.sampleOrigin), senderUrl: url });
      return;
    }

    emitEvent({ type: 'url_changed', url });
    if (message.type === 'document_loaded') {
      if (message.httpStatus >= 400) emitEvent({ type: 'http_error', url, httpStatus: message.httpStatus });
      setFixedWidth(message.fixedWidth);
      driver.runScript(pageScript);
    }
  });

  useImperativeHandle(ref, () => driver, [driver]);

  useEffect(() => {
    if (loadError) emitEvent(loadError);
  }, [loadError]);

  useEffect(() => {
    const handleMessage = (event: MessageEvent<BridgeMessage>): void => handleBridgeMessage(event);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}>
      {source && (
        <iframe
          key={source.loadId}
          ref={iframeRef}
          title="SCADA page"
          src={source.serverUrl}
          data-sample-origin={source.sampleOrigin}
          style={getIframeStyle(viewWidth, fixedWidth)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
