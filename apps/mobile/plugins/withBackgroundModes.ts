import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Sets the exact list. expo-task-manager's plugin adds `fetch`, which the app does not use. */
export const withBackgroundModes: ConfigPlugin<string[]> = (config, backgroundModes) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = backgroundModes;
    return modConfig;
  });
