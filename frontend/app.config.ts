import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins.js';

/** Android's default of 6 MB is too small for a long journal. */
const ANDROID_STORAGE_MB = '512';

export default ({ config }: ConfigContext) =>
  withGradleProperties({ ...(config as ExpoConfig), extra: { apiUrl: process.env.API_URL } }, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      ANDROID_STORAGE_MB,
    );
    return gradle;
  });
