const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
const MEGABYTES = 50;

/**
 * AsyncStorage stops at 6 MB on Android, which the records, a journalled edit and any copies set
 * aside can pass together.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLargerDatabase(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((line) => line.type !== 'property' || line.key !== KEY),
      { type: 'property', key: KEY, value: String(MEGABYTES) },
    ];
    return mod;
  });
};
