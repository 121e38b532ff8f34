/** `npm start [-- api | worker]` */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { BUILT_PACK, BUNDLED_PACK, loadBuiltInPack } from './built-in-sounds';
import { OperatorError } from './errors';
import { start } from './lifecycle';
import { askedToStop, inBackground, runProcess } from './process';
import { productionContext } from './production';
import { keepScratchIn, keepSweeping } from './scratch';

const ROOT = path.resolve(import.meta.dirname, '../..');
const WEB_DIR = path.join(ROOT, 'frontend/dist');

await runProcess(async () => {
  const [only] = process.argv.slice(2);
  if (only && only !== 'api' && only !== 'worker') {
    throw new OperatorError('Start with "api" or "worker" to run that part alone, or with nothing to run both.');
  }

  const ctx = await productionContext();
  const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
  if (!webDir && only !== 'worker') ctx.log.warn('The web app is not built, so it is not served: run `npm run build`.');

  const scratch = path.join(ctx.settings.dataDir, 'scratch');
  await keepScratchIn(scratch);
  await loadBuiltInPack(ctx, BUNDLED_PACK);
  const stopping = askedToStop();
  const mynah = await start(ctx, { api: only !== 'worker', worker: only !== 'api', webDir });
  ctx.log.info({ publicUrl: ctx.settings.publicUrl, only }, 'started');
  const loading = inBackground((signal) => loadBuiltInPack(ctx, BUILT_PACK, signal));
  const sweeping = inBackground((signal) => keepSweeping(scratch, ctx.log, signal));
  await stopping;
  await Promise.all([loading.stop(), sweeping.stop()]);
  await mynah.stop();
  ctx.log.info('stopped');
});
