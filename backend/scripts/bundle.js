import { build } from 'esbuild';

// Our own workspaces are TypeScript source and go into the bundle. Packages stay in node_modules with their files.
await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  alias: { '@mynah/core': '../core/src' },
  sourcemap: true,
  logLevel: 'info',
});
