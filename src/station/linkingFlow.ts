import type { PromptFailure } from '@/services/SecureStore';
import type { DeviceLink } from '@/store/schemas/deviceLink';
import { StorageWriteError } from '@/store/StorageWriteError';
import { createStateContainer, type ReadableState } from '@/utils/stateContainer';

import { type Credentials, linkAccount, type LinkFailureReason } from './linkAccount';
import type { StationDependencies } from './StationDependencies';
import { getStationErrorReason } from './StationError';
import type { Pairing } from './StationTransport';

export type SelectedStation = Pick<Pairing, 'stationId' | 'stationName'>;

export type LinkingFailureReason = LinkFailureReason | 'code_mismatch' | 'storage_failed';

export type LinkingState =
  | { status: 'selecting_station' }
  | { status: 'pairing'; station: SelectedStation }
  | { status: 'verifying_code' | 'linking'; station: Pairing }
  | { status: 'entering_credentials' | 'prompting'; station: Pairing; promptFailure?: PromptFailure['status'] }
  | { status: 'failed'; station: SelectedStation; reason: LinkingFailureReason }
  | { status: 'linked'; link: DeviceLink };

/** An action that does not apply to the current state does nothing, so a double tap acts once. */
export type LinkingFlow = ReadableState<LinkingState> & {
  /** Only a user action may call this: each pairing gives a man in the middle one guess at the code. */
  startPairing: (station: SelectedStation) => Promise<void>;
  confirmCode: () => void;
  rejectCode: () => void;
  submitCredentials: (input: Credentials & { systemId: string; promptMessage: string }) => Promise<void>;
  returnToStationList: () => void;
  cancelLinking: () => void;
};

export function createLinkingFlow(dependencies: StationDependencies): LinkingFlow {
  const { transport } = dependencies;
  const { getState, setState, subscribe } = createStateContainer<LinkingState>({ status: 'selecting_station' });

  function failLinking({ stationId, stationName }: SelectedStation, reason: LinkingFailureReason): void {
    transport.disconnect(stationId);
    setState({ status: 'failed', station: { stationId, stationName }, reason });
  }

  return {
    getState,
    subscribe,
    startPairing: async (station) => {
      const { status } = getState();
      if (status !== 'selecting_station' && status !== 'failed') return;
      setState({ status: 'pairing', station });
      try {
        setState({ status: 'verifying_code', station: await transport.startPairing(station.stationId) });
      } catch (error) {
        failLinking(station, getStationErrorReason(error));
      }
    },
    confirmCode: () => {
      const state = getState();
      if (state.status !== 'verifying_code') return;
      if (state.station.isValid()) setState({ status: 'entering_credentials', station: state.station });
      else failLinking(state.station, 'disconnected');
    },
    rejectCode: () => {
      const state = getState();
      if (state.status === 'verifying_code') failLinking(state.station, 'code_mismatch');
    },
    submitCredentials: async (input) => {
      const state = getState();
      if (state.status !== 'entering_credentials') return;
      const { station } = state;
      setState({ status: 'prompting', station });
      try {
        const outcome = await linkAccount(dependencies, {
          ...input,
          pairing: station,
          onKeyStored: () => setState({ status: 'linking', station }),
        });
        if (outcome.status === 'linked') setState(outcome);
        else if (outcome.status === 'failed') failLinking(station, outcome.reason);
        else setState({ status: 'entering_credentials', station, promptFailure: outcome.reason });
      } catch (error) {
        if (!(error instanceof StorageWriteError)) throw error;
        failLinking(station, 'storage_failed');
      }
    },
    returnToStationList: () => {
      if (getState().status === 'failed') setState({ status: 'selecting_station' });
    },
    cancelLinking: () => {
      const state = getState();
      if ('station' in state) transport.disconnect(state.station.stationId);
    },
  };
}
