module.exports = require('./scripts/metro-config')(__dirname);
