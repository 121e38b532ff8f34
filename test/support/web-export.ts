import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { runExpo } from '@mynah/dev/expo';
import { build } from 'esbuild';

const ROOT = path.join(import.meta.dirname, '../..');
const SOURCES = ['core/src', 'frontend', 'dev/client', 'sounds/bundled'];
const NOT_BUNDLED = /^(\..*|node_modules|dist|test)$/;

export const WEB_DIR = path.join(ROOT, 'dev/client/.cache/web');
const STAMP = `${WEB_DIR}.sha1`;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_BUNDLED.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(path.join(folder, entry.name)) : path.join(folder, entry.name)));
}

function fingerprint() {
  const folders = SOURCES.map((folder) => path.join(ROOT, folder)).filter(existsSync);
  // The export itself copies the app's public folder there.
  const sources = folders.flatMap(filesIn).filter((file) => !file.startsWith(path.join(ROOT, 'dev/client/public')));
  const hash = createHash('sha1');
  for (const file of [path.join(ROOT, 'package-lock.json'), ...sources]) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the app with its stand-ins for the browser, unless nothing that goes into it has changed. */
export async function exportWebApp() {
  const wanted = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;

  rmSync(STAMP, { force: true });
  console.log('Exporting the web app.');
  // Metro's own minifier would take two fifths of the time. The release tests open what it makes.
  const expo = runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_DIR], '', 'pipe');
  const [[code], ...output] = await Promise.all([once(expo, 'exit'), text(expo.stdout!), text(expo.stderr!)]);
  if (code !== 0) throw new Error(`The web app could not be exported.\n${output.join('')}`);
  const entryPoints = filesIn(WEB_DIR).filter((file) => file.endsWith('.js'));
  await build({
    entryPoints,
    outbase: WEB_DIR,
    outdir: WEB_DIR,
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });
  execFileSync(process.execPath, [path.join(ROOT, 'frontend/scripts/add-service-worker.js'), WEB_DIR]);
  writeFileSync(STAMP, wanted);
}
