import { createEmitter, type Unsubscribe } from '@/utils/emitter';

export type ReadableState<State> = {
  getState: () => State;
  subscribe: (listener: (state: State) => void) => Unsubscribe;
};

type StateContainer<State> = ReadableState<State> & { setState: (state: State) => void };

export function createStateContainer<State>(initialState: State): StateContainer<State> {
  const changes = createEmitter<State>();
  let currentState = initialState;

  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState: (state) => {
      currentState = state;
      changes.emit(state);
    },
  };
}
