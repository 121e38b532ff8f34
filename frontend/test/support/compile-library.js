// A Jest transformer for libraries that hold no Flow. esbuild compiles them in a fraction of Babel's time.
const { transformSync } = require('esbuild');

exports.process = (source, file, { transformerConfig: { platform } }) => ({
  code: transformSync(source, {
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
  }).code,
});
