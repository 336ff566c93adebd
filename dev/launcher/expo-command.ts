export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps Expo's CLI from calling home, and from fetching its desktop tools. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
