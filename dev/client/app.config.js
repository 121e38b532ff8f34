const { cpSync } = require('node:fs');
const path = require('node:path');

// Expo takes a public folder only from inside the project, so this one gets a copy of the app's.
cpSync(path.join(__dirname, '../../frontend/public'), path.join(__dirname, 'public'), { recursive: true });

module.exports = require('@mynah/frontend/app.config');
