module.exports = require('@mynah/frontend/scripts/metro-config')(__dirname);
