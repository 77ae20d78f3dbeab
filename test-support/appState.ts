import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

beforeEach(() => {
  AppState.currentState = 'active';
  // The mock's calls are the listeners, so an earlier test's must be discarded.
  AppState.addEventListener.mockClear();
});

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}
