import { createAccount, newEmail, signInByCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { capture, expectAccessible, PHONE, SMALL_PHONE } from '../support/screens';
import { button } from '../support/studio';

test('an owner invites a viewer, makes them an editor and removes them', async ({ page, account, server }) => {
  await account.becomePro();
  const { id } = await account.addPodcast({ visibility: 'private' });
  const member = await createAccount(server);
  await member.patch('/me', { displayName: 'मीरा जोशी' });
  await page.goto(`/podcasts/${id}`);
  await page.getByRole('link', { name: 'Team' }).waitFor();
  await capture(page, 'team-tools', [PHONE]);
  await page.getByRole('link', { name: 'Team' }).click();
  await page.getByRole('radio', { name: 'Viewer' }).click();
  for (const email of [member.user.email, newEmail()]) {
    await page.getByRole('textbox', { name: 'Invite by email' }).fill(email);
    await button(page, 'Send invitation').click();
    await expect(button(page, `More for ${email}`)).toBeVisible();
    expect((await member.put(`/podcasts/${id}/membership`)).body.role).toBe('viewer');
  }
  await capture(page, 'team');
  await expectAccessible(page);

  await button(page, 'More for मीरा जोशी').click();
  await page.getByRole('button', { name: 'Make editor' }).click();
  await expect(page.getByText(`Editor · ${member.user.email}`)).toBeVisible();
  await button(page, 'More for मीरा जोशी').click();
  await button(page, 'Remove from team').click();
  await page.getByText('Remove this person?').waitFor();
  await button(page, 'Remove from team').click();
  await expect(page.getByText('Removed from the team')).toBeVisible();
  expect((await member.get(`/podcasts/${id}`)).status).toBe(404);
});

test('someone new follows the email, joins one team, declines another and leaves', async ({ page, server }) => {
  const [owner, email] = [await createAccount(server), newEmail()];
  await owner.becomePro();
  await owner.patch('/me', { displayName: 'Asha Rao' });
  for (const [title, role] of Object.entries({ 'Night Tales': 'viewer', Harbours: 'editor', Unwanted: 'editor' })) {
    await owner.post(`/podcasts/${(await owner.addPodcast({ title })).id}/team`, { email, role });
  }
  const mails = () => server.inbox.mails.filter(({ to }) => to === email);
  await expect.poll(mails).toHaveLength(3);
  await page.goto(/http\S+/.exec(mails()[0].text)![0]);
  await button(page, 'Sign in').last().click();
  await signInByCode(page, server, email);

  const answer = (title: string, name: string) =>
    page.getByRole('group', { name: title }).getByRole('button', { name }).click();
  await answer('Night Tales', 'Accept');
  await expect(button(page, 'Analytics')).toBeVisible();
  await expect(button(page, 'New episode')).toBeHidden();
  await capture(page, 'team-viewer', [PHONE]);

  await page.goto('/create');
  await button(page, 'Analytics').waitFor();
  await capture(page, 'team-invited', [{ ...SMALL_PHONE, height: 844 }]);
  await answer('Unwanted', 'Decline');
  await expect(page.getByText('Unwanted')).toBeHidden();
  await answer('Harbours', 'Accept');
  await button(page, 'Leave team').waitFor();
  await expect(page.getByRole('link', { name: /^(Team|Details|Analytics)$/ })).toHaveCount(0);
  await capture(page, 'team-editor', [PHONE]);
  await button(page, 'Leave team').click();
  await page.getByText('Leave this team?').waitFor();
  await button(page, 'Leave team').last().click();
  await expect(page).toHaveURL('/create');
  await expect(page.getByText('Harbours')).toHaveCount(0);
});
