/** Resets the module registry as a new process on `os`. Returns a setter for the app's state. */
export function resetReactNative(os) {
  jest.resetModules();
  const { AppState, Platform } = jest.requireActual('react-native');
  Platform.OS = os;
  AppState.currentState = 'active';
  return (appState) => {
    AppState.currentState = appState;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
  };
}
