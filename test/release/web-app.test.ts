import { chromium } from '@playwright/test';
import { expect, test } from 'vitest';
import { mergeOf } from '../../backend/test/support/merges';
import { addEpisode } from '../../backend/test/support/shows';
import { signInBrowser } from '../support/accounts';
import { createSite, serverAlone } from '../support/built-server';
import { chromiumOptions } from '../support/chromium';
import { button, mergeEpisode, recordTake } from '../support/studio';
import { testScope } from './support/site';

test('the web app as it ships, minified and with no stand-in, records, merges and publishes', async () => {
  const scope = await testScope();
  const site = await createSite(scope, {}, await serverAlone(scope, ['frontend/dist']));
  await site.startMachine();
  const creator = await site.signIn();
  const { id } = await addEpisode(creator);

  const browser = await chromium.launch(chromiumOptions());
  scope.afterwards(() => browser.close());
  const context = await browser.newContext({ locale: 'en-US', permissions: ['microphone'] });
  context.setDefaultTimeout(120_000);
  const errors: Error[] = [];
  context.on('weberror', (thrown) => errors.push(thrown.error()));
  await signInBrowser(context, site, creator);
  const page = await context.newPage();

  await page.goto(`${site.url}/studio/${id}`);
  await recordTake(page, 2);
  await mergeEpisode(page);
  expect((await mergeOf(creator, id)).durationMs).toBeGreaterThan(1000);
  await button(page, 'Next: publish').click();
  await button(page, 'Publish now').click();
  await page.getByRole('link', { name: /Published/ }).waitFor();
  expect(errors).toEqual([]);
});
