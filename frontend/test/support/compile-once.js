// A Jest transformer for React Native itself, which needs Babel and compiles alike for both platforms.
const { createTransformer } = require('babel-jest');

const babel = createTransformer({ caller: { name: 'metro', bundler: 'jest', platform: 'ios' } });
const compiled = {};

exports.process = (source, file, options) => (compiled[file] ??= babel.process(source, file, options));
