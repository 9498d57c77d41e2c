import type { NotificationListener } from '@/services/Bluetooth';
import { createFrameReader, splitIntoChunks } from '@/station/protocol/framing';
import type { Unsubscribe } from '@/utils/emitter';

import type { StationSession, StationSimulator } from './stationSimulator';

/** Sits between the phone and the station. It returns the response that the phone receives, or null for none. */
type Interceptor = (request: Uint8Array, forwardRequest: StationSession['handleRequest']) => Uint8Array | null;

type RadioOptions = { rssi: number; isInRange: boolean };

/** A simulated station with its radio. */
export type FakePeripheral = StationSimulator & Radio;

type Radio = RadioOptions & {
  mtu: number;
  interceptRequest: Interceptor;
  /** Every chunk in either direction. */
  recordedChunks: Uint8Array[];
  isConnected: () => boolean;
  connect: () => void;
  disconnect: () => void;
  subscribeToChunks: (listener: NotificationListener) => Unsubscribe;
  receiveChunk: (chunk: Uint8Array) => void;
  sendChunk: (chunk: Uint8Array) => void;
};

type ActiveConnection = ReturnType<typeof createFrameReader> & { session: StationSession };

export function createFakePeripheral(station: StationSimulator, options: RadioOptions): FakePeripheral {
  let connection: ActiveConnection | null = null;
  let listener: NotificationListener | null = null;

  function closeConnection(): void {
    connection?.session.close();
    connection = null;
    listener?.onDisconnect();
  }

  function sendChunk(chunk: Uint8Array): void {
    peripheral.recordedChunks.push(chunk);
    listener?.onValue(chunk);
  }

  function handleChunk(chunk: Uint8Array): void {
    if (!connection || !peripheral.isInRange) throw new Error(`Device ${station.name} is not connected`);
    if (chunk.length > peripheral.mtu - 3) throw new Error(`length ${chunk.length} exceeds mtu ${peripheral.mtu}`);
    peripheral.recordedChunks.push(chunk);
    const request = connection.readChunk(chunk);
    const response = request && peripheral.interceptRequest(request, connection.session.handleRequest);
    if (response) for (const responseChunk of splitIntoChunks(response, peripheral.mtu)) sendChunk(responseChunk);
  }

  const radio: Radio = {
    ...options,
    mtu: 23,
    interceptRequest: (request, forwardRequest) => forwardRequest(request),
    recordedChunks: [],
    isConnected: () => connection !== null,
    connect: () => {
      // Android drops an existing connection first.
      closeConnection();
      connection = { ...createFrameReader(), session: station.openSession({ disconnect: closeConnection }) };
    },
    disconnect: closeConnection,
    subscribeToChunks: (newListener) => {
      listener = newListener;
      return () => {
        listener = null;
      };
    },
    receiveChunk: (chunk) => {
      try {
        handleChunk(chunk);
      } catch (error) {
        closeConnection();
        throw error;
      }
    },
    sendChunk,
  };
  const peripheral = Object.assign(station, radio);
  return peripheral;
}
