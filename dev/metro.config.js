const path = require('node:path');

const { withNativeWind } = require('nativewind/metro');

const { getBaseConfig } = require('../metro.base');

const repositoryRoot = path.dirname(__dirname);

module.exports = withNativeWind(
  { ...getBaseConfig(__dirname), watchFolders: [repositoryRoot] },
  { input: path.join(repositoryRoot, 'global.css') },
);
