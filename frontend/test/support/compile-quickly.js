// A Jest transformer for code with no Flow and no `jest.mock`. esbuild compiles it in a fraction of Babel's time.
const { transformSync } = require('esbuild');

exports.process = (source, file, { transformerConfig: { platform } }) =>
  transformSync(source, {
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    supported: { 'dynamic-import': false },
    sourcefile: file,
    sourcemap: !file.includes('node_modules'),
    sourcesContent: false,
  });
