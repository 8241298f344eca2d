import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
/** The default of 6 MB holds only about 150 ordinary sessions. */
const DATABASE_SIZE_MB = 1024;

export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return gradle;
  });
