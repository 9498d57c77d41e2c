import type { Bluetooth } from '@/services/Bluetooth';
import type { Unsubscribe } from '@/utils/emitter';

import { REQUEST_CHARACTERISTIC, RESPONSE_CHARACTERISTIC } from './protocol/constants';
import { createFrameReader, splitIntoChunks } from './protocol/framing';
import { StationError } from './StationError';

/** Exchanges framed messages with one device, one request at a time. Every failure closes it. */
export type Connection = {
  isOpen: () => boolean;
  /** Resolves to the response or rejects with StationError. The first request's `timeoutMs` includes connecting. */
  sendRequest: (request: Uint8Array, timeoutMs: number) => Promise<Uint8Array>;
  close: () => void;
};

type PendingRequest = { resolve: (response: Uint8Array) => void; reject: (error: unknown) => void };

export function openConnection(bluetooth: Bluetooth, deviceId: string): Connection {
  const frameReader = createFrameReader();
  let isOpen = true;
  let pendingRequest: PendingRequest | null = null;
  let unsubscribe: Unsubscribe | undefined;

  function closeWithError(error: unknown): void {
    pendingRequest?.reject(error);
    pendingRequest = null;
    if (!isOpen) return;
    isOpen = false;
    unsubscribe?.();
    bluetooth.disconnect(deviceId);
  }

  function closeConnection(): void {
    closeWithError(new StationError('disconnected', 'Connection is closed'));
  }

  function handleChunk(chunk: Uint8Array): void {
    try {
      if (!pendingRequest) throw new StationError('invalid_message', 'Received a chunk with no pending request');
      const response = frameReader.readChunk(chunk);
      if (!response) return;
      pendingRequest.resolve(response);
      pendingRequest = null;
    } catch (error) {
      closeWithError(error);
    }
  }

  /** Resolves to the MTU, or to null if the connection was closed instead. */
  async function connectDevice(): Promise<number | null> {
    try {
      const { mtu } = await bluetooth.connect(deviceId);
      if (!isOpen) return null;
      const listener = { onValue: handleChunk, onDisconnect: closeConnection };
      unsubscribe = bluetooth.subscribeToValues(deviceId, RESPONSE_CHARACTERISTIC, listener);
      return mtu;
    } catch (error) {
      closeWithError(new StationError('unreachable', 'Failed to connect', error));
      return null;
    }
  }

  const mtuPromise = connectDevice();

  async function writeRequest(request: Uint8Array): Promise<void> {
    const mtu = await mtuPromise;
    if (mtu === null) return;
    for (const chunk of splitIntoChunks(request, mtu)) {
      // A later connection to the same device must not receive the rest of this frame.
      if (isOpen) await bluetooth.writeValue(deviceId, REQUEST_CHARACTERISTIC, chunk);
    }
  }

  async function sendRequest(request: Uint8Array, timeoutMs: number): Promise<Uint8Array> {
    if (!isOpen) throw new StationError('disconnected', 'Connection was closed before the request');
    if (pendingRequest) throw new StationError('busy', 'Another request is pending');

    const response = new Promise<Uint8Array>((resolve, reject) => {
      pendingRequest = { resolve, reject };
    });
    const timer = setTimeout(() => {
      closeWithError(new StationError('timeout', `No response within timeoutMs ${timeoutMs}`));
    }, timeoutMs);
    writeRequest(request).catch((error) => closeWithError(new StationError('disconnected', 'Failed to write', error)));
    return response.finally(() => clearTimeout(timer));
  }

  return { isOpen: () => isOpen, sendRequest, close: closeConnection };
}
