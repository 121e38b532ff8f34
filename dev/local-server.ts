import { BUNDLED_PACK, loadBuiltInPack } from '@mynah/backend/built-in-sounds';
import { createLog } from '@mynah/backend/config/log';
import { readSettings, type Environment } from '@mynah/backend/config/settings';
import { createContext } from '@mynah/backend/context';
import type { Routes } from '@mynah/backend/http/app';
import { createIntegrations, type Integrations } from '@mynah/backend/integrations/integrations';
import { prepare, start } from '@mynah/backend/lifecycle';
import pretty from 'pino-pretty';
import { localAppStores } from './app-stores';
import { LOCAL_ENVIRONMENT } from './environment';
import { reservePort } from './free-port';
import { startInbox, type ReceivedMail } from './inbox/smtp';
import { createPushTray } from './push/tray';
import { startSignInProvider } from './sign-in/provider';

interface Options {
  /** Settings by their variables; DATABASE_URL and DATA_DIR are enough. Without a PORT, a free one is taken. */
  env: Environment;
  /** An exported web app to serve on the same port. */
  webDir?: string;
  /** Stand-ins, in place of the real integrations. */
  integrations?: Partial<Integrations>;
  /** The database and the folder are copies of ones that a server has already started on. */
  isPrepared?: boolean;
  now?: () => Date;
  onMail?: (mail: ReceivedMail) => void;
}

/** The real API and worker in this process, with a local inbox, push tray and sign-in provider. */
export async function startLocalServer({ env, webDir, integrations, isPrepared, now, onMail }: Options) {
  const inbox = await startInbox(onMail);
  const spare = await reservePort();
  const port = env.PORT || String(spare.port);
  const defaults = { ...LOCAL_ENVIRONMENT, PUBLIC_URL: `http://localhost:${port}`, LOG_LEVEL: 'warn' };
  const signIn = await startSignInProvider(env.PUBLIC_URL || defaults.PUBLIC_URL);
  const settings = readSettings({ ...defaults, ...signIn.env, ...env, PORT: port, SMTP_URL: inbox.smtpUrl });

  const log = createLog(settings.logLevel, pretty({ ignore: 'pid,hostname', sync: true }));
  const tray = createPushTray();
  const ctx = createContext(
    settings,
    { ...createIntegrations(settings), push: tray.senders, appStores: localAppStores, ...integrations },
    { log, now },
  );
  if (!isPrepared) {
    await prepare(ctx);
    await loadBuiltInPack(ctx, BUNDLED_PACK);
  }
  // Building the server takes long enough for another process to be given the port.
  const releasePort: Routes = (app) => void app.addHook('onReady', async () => void (await spare.release()));
  const mynah = await start(ctx, { api: true, worker: true, webDir, routes: [tray.routes, releasePort] });

  return {
    url: settings.publicUrl,
    ctx,
    inbox,
    stop: async () => {
      await mynah.stop();
      signIn.close();
      await inbox.close();
    },
  };
}
