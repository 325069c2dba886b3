const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage on Android stops at 6 MB, which a large library with long notes would pass. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((property) => property.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '100' }];
    return gradle;
  });
