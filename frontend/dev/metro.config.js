const {getDefaultConfig} = require('expo/metro-config');
const path = require('node:path');

const withStyles = require('../plugins/withStyles');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = withStyles(config);
