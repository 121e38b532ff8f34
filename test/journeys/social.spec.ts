import type { Page } from '@playwright/test';
import { createAccount, signInBrowser, signInByCode, type LocalServer } from '../support/accounts';
import { importTone } from '../support/drafts';
import { expect, test } from '../support/fixtures';
import { reopenOffline, swipeLeft } from '../support/player';
import { capture, DESKTOP, expectAccessible } from '../support/screens';
import { button, expectSaved } from '../support/studio';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });

async function createNamed(server: LocalServer, displayName: string) {
  const account = await createAccount(server);
  return { ...account, user: (await account.patch('/me', { displayName })).body };
}

async function addShow(server: LocalServer) {
  const creator = await createNamed(server, 'Asha Rao');
  const episode = await creator.addPublishedEpisode((await creator.addPodcast()).id);
  return { creator, episode, comments: `/episodes/${episode.id}/comments` };
}

async function giveName(page: Page, name: string) {
  await expect(field(page, 'Display name')).toHaveValue('');
  await field(page, 'Display name').fill(name);
  await button(page, 'Save').click();
}

/** Every key and text in the browser's storage, and the paths of its files. */
const readDevice = (page: Page) =>
  page.evaluate(async () => {
    const result = (request): Promise<any> => new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await result(indexedDB.open('mynah'));
    const store = (name) => database.transaction(name).objectStore(name);
    const paths = (await result(store('pieces').getAll())).map(({ path }) => path);
    return { paths, text: JSON.stringify([localStorage, await result(store('records').getAllKeys())]) };
  });

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a guest’s comment outlasts signing in, and an offline love and comment arrive once after a reload', async ({
    page,
    context,
    server,
    allowErrors,
  }) => {
    allowErrors(/ERR_INTERNET_DISCONNECTED|ERR_FAILED/);
    const { creator, episode, comments } = await addShow(server);
    const meera = await createNamed(server, 'मीरा जोशी');
    await meera.post(comments, { text: 'सोने के लिए लगाई थी, पर अंत सुनने के लिए जागती रही।' });
    await meera.post(`/episodes/${episode.id}/love`);
    await creator.post(comments, { text: 'Thank you all. The second part comes on Friday.' });
    const rows = page.getByRole('article');

    await page.goto(`/episode/${episode.id}`);
    await field(page, 'Add a comment').fill('Who left the lamp on?');
    await button(page, 'Post comment').click();
    await signInByCode(page, server);
    await field(page, 'Display name').waitFor();
    await capture(page, 'name');
    await giveName(page, 'Tobi Adeyemi');
    await expect(rows.first()).toHaveText(/Tobi Adeyemi.*now.*Who left the lamp on\?/);
    await page.waitForFunction(
      () => navigator.serviceWorker.controller && localStorage['mynah.cache'].includes('lamp on'),
    );

    await context.setOffline(true);
    await page.getByRole('switch', { name: /1 love/ }).click();
    await field(page, 'Add a comment').fill('Written in a tunnel');
    await button(page, 'Post comment').click();
    await expect(rows).toHaveCount(4);
    const reconnect = await reopenOffline(page, `/episode/${episode.id}`);
    await expect(page.getByRole('switch', { name: /2 loves/ })).toBeChecked();
    await expect(rows.first()).toHaveText(/Written in a tunnel.*Will send when you’re back online/);
    await rows.last().scrollIntoViewIfNeeded();
    await expectAccessible(page);
    await capture(page, 'comments');

    await reconnect();
    await expect(rows.first()).toHaveText(/now.*Written in a tunnel$/);
    expect((await creator.get(`/episodes/${episode.id}`)).body).toMatchObject({ loveCount: 2, commentCount: 4 });

    await swipeLeft(rows.first(), 290);
    await button(page, 'Delete comment').click();
    await expect(rows).toHaveCount(3);
    await expect.poll(async () => (await creator.get(comments)).body.items.length).toBe(3);
  });
});

test('a listener and a creator talk in two browsers, until one reports and blocks the other', async ({
  page,
  browser,
  server,
  account,
  allowErrors,
}) => {
  allowErrors(/status of 403/);
  const { creator, episode } = await addShow(server);
  const desk = await browser.newContext({ viewport: DESKTOP, isMobile: false, hasTouch: false });
  await signInBrowser(desk, server, creator);
  const hers = await desk.newPage();
  await hers.goto('/messages');
  await hers.getByText('No messages yet').waitFor();

  await page.goto(`/show/${episode.podcastId}`);
  await button(page, 'Message creator').waitFor();
  await capture(page, 'show');
  await button(page, 'Message creator').click();
  await field(page, 'Write a message').fill('Who plays the lighthouse keeper? I could listen to him read a timetable.');
  await button(page, 'Send message').click();
  await giveName(page, 'கார்த்திக்');

  const badge = hers.getByRole('navigation').getByRole('img', { name: '1 unread message' });
  await expect(badge).toBeVisible();
  await capture(hers, 'threads');
  await hers.getByRole('link', { name: /கார்த்திக்/ }).click();
  await expect(badge).toBeHidden();
  await expect(page.getByText('Seen')).toBeVisible();
  await field(hers, 'Write a message').fill('My uncle! He will be delighted.');
  await field(hers, 'Write a message').press('Enter');
  await expect(page.getByText('My uncle! He will be delighted.')).toBeVisible();
  await expect(hers.locator('body')).not.toContainText(account.user.email);
  await expectAccessible(hers);

  await hers.getByRole('button', { name: /கார்த்திக்: Who plays/ }).click();
  await button(hers, 'Report message').click();
  await hers.getByRole('radio', { name: 'Something else' }).click();
  await capture(hers, 'report');
  await button(hers, 'Send report').click();
  await button(hers, 'More for கார்த்திக்').click();
  await button(hers, 'Block கார்த்திக்').click();
  await button(hers, 'Block').click();
  await hers.getByText('You blocked கார்த்திக்.').waitFor();
  await field(page, 'Write a message').fill('Please thank him for me.');
  await button(page, 'Send message').click();
  await page.getByText('Not sent. This conversation takes no more messages.').waitFor();
  await page.reload();
  await button(page, 'Try again').waitFor();
  await capture(page, 'thread');

  await hers.goto('/blocked');
  await button(hers, 'Unblock கார்த்திக்').waitFor();
  await capture(hers, 'blocked');
  await button(hers, 'Unblock கார்த்திக்').click();
  await hers.getByText('You haven’t blocked anyone').waitFor();
  await button(page, 'Try again').click();
  await expect.poll(async () => (await creator.get('/threads')).body.items[0].lastMessage.text).toContain('thank him');
  await desk.close();
});

test('deleting an account takes its podcast down, and leaves nothing of it in the browser', async ({
  page,
  account,
  allowErrors,
}) => {
  allowErrors(/status of (401|410)/);
  const { id, email } = account.user;
  const podcast = await account.addPodcast();
  await page.goto(`/studio/${(await account.addEpisode(podcast.id)).id}`);
  await importTone(page, 'Diary');
  await expectSaved(page);
  expect(await readDevice(page)).toEqual({
    paths: expect.arrayContaining([expect.stringMatching(/^imports/)]),
    text: expect.stringContaining(id),
  });

  await page.goto('/settings');
  await button(page, 'Delete account').waitFor();
  await capture(page, 'settings');
  await button(page, 'Delete account').click();
  await field(page, 'Your email, to confirm').fill(email);
  await expectAccessible(page);
  await capture(page, 'delete');
  await button(page, 'Delete my account').click();
  await page.getByText('Your account is deleted').waitFor();

  await expect.poll(() => readDevice(page)).toEqual({ paths: [], text: expect.not.stringMatching(`${id}|${email}`) });
  expect((await account.get('/me')).status).toBe(401);
  expect((await fetch(podcast.rssUrl)).status).toBe(410);
});
