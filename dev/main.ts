/** `npm run dev` */
import path from 'node:path';
import { OperatorError } from '@mynah/backend/errors';
import { askedToStop, inBackground, runProcess } from '@mynah/backend/process';
import { startAiServer } from './ai/server';
import { DEV_DATABASE_URL, ensureDevDatabase } from './database';
import { startExpo } from './expo';
import { freePort } from './free-port';
import { serveInboxPage } from './inbox/page';
import type { ReceivedMail } from './inbox/smtp';
import { startLocalServer } from './local-server';
import { SAMPLE_CREATOR } from './samples/accounts';
import { loadSamples } from './samples/load';
import { PROVIDER_NAME } from './sign-in/page';
import { renderSounds } from './sounds';

const DATA_DIR = path.resolve(import.meta.dirname, '../.data');

/** The port that the variable names. Without one, the usual port, or any other if that is taken. */
function choosePort(variable: string, usual: number): Promise<number> {
  const named = process.env[variable];
  if (!named) return freePort(usual).catch(() => freePort());
  return freePort(Number(named)).catch((cause: unknown) => {
    throw new OperatorError(`Port ${named} is not free: stop what uses it, or set another ${variable}.`, { cause });
  });
}

function announce({ to, code, subject }: ReceivedMail): void {
  console.log(code ? `\n  Sign-in code for ${to}: ${code}\n` : `\n  Mail for ${to}: ${subject}\n`);
}

await runProcess(async () => {
  const apiPort = await choosePort('PORT', 3000);
  const appPort = await choosePort('APP_PORT', 8081);
  const inboxPort = await choosePort('INBOX_PORT', 8025);

  await ensureDevDatabase();
  const ai = await startAiServer();
  const SIGN_IN_RETURN_URLS = `http://localhost:${appPort}/sign-in`;
  const env = {
    DATA_DIR,
    SIGN_IN_RETURN_URLS,
    ...ai.env,
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    PORT: String(apiPort),
  };
  const server = await startLocalServer({ env, onMail: announce });
  const inboxPage = await serveInboxPage(server.inbox, inboxPort);
  const samples = inBackground((signal) =>
    loadSamples(server.ctx, signal).catch((err: unknown) => {
      if (!signal.aborted) server.ctx.log.error({ err }, 'could not load the sample data');
    }),
  );

  const stopping = askedToStop();
  const expo = startExpo(appPort, server.url);
  const sounds =
    process.env.RENDER_SOUNDS === '0' ? undefined : inBackground((signal) => renderSounds(server.ctx, signal));
  const welcome = `
  Mynah is running.

    App    http://localhost:${appPort}
    Inbox  http://localhost:${inboxPort}
    API    ${server.url}/api/docs

  Sign in with any email address, or as ${SAMPLE_CREATOR}. The code appears here and in the inbox.
  "Continue with ${PROVIDER_NAME}" tries social sign-in, through a provider on this machine.
`;
  void expo.started().then((isUp) => isUp && console.log(welcome));

  // Expo reads the keyboard, so Ctrl+C may reach it alone.
  await Promise.race([stopping, expo.exited]);
  inboxPage.close().closeAllConnections();
  await Promise.all([samples.stop(), sounds?.stop()]);
  await Promise.all([expo.stop(), server.stop()]);
  ai.close();
});
