const {withGradleProperties} = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android stops at 6 MB by default, which a classroom fills in four days. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, gradle => {
    gradle.modResults = [
      ...gradle.modResults.filter(item => item.key !== KEY),
      {type: 'property', key: KEY, value: '256'},
    ];
    return gradle;
  });
};
