const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = dirname(require.resolve('./package.json'));

// Metro's cache is shared by the whole machine, and holds the map component's absolute path. Without this, a second
// checkout would be pointed at the first one's map.
module.exports = { ...getDefaultConfig(root), cacheVersion: root };
