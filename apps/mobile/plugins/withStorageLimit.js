const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';
const LIMIT_MB = 200;

/** AsyncStorage stops at 6 MB on Android, which a long career passes. */
function withStorageLimit(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== PROPERTY),
      { type: 'property', key: PROPERTY, value: String(LIMIT_MB) },
    ];
    return gradle;
  });
}

module.exports = withStorageLimit;
module.exports.LIMIT_MB = LIMIT_MB;
