import { formatInviteCode } from '@sorrel/domain';
import {
  addMember,
  createGroup,
  openGroup,
  openGroups,
} from './support/groups.ts';
import {
  callServer,
  createAccount,
  createDemoAccount,
  expect,
  fillField,
  pressControl,
  test,
} from './support/test.ts';

test('a user joins with a lower-case code and posts encouragement', async ({
  page,
}) => {
  const { group } = await createGroup();
  await openGroups(page, await createAccount());

  await pressControl(page, 'Join with a code');
  await fillField(
    page,
    'Invite code',
    formatInviteCode(group.inviteCode).toLowerCase(),
  );
  await pressControl(page, 'Join group');
  await fillField(page, 'Send some encouragement', 'Glad to be here');
  await pressControl(page, 'Send');

  await expect(page.getByRole('article')).toContainText('Glad to be here');
});

test('Undo returns a deleted post to the viewport', async ({ page }) => {
  await openGroups(page, await createDemoAccount());
  await pressControl(page, /Morning crew/);
  await fillField(page, 'Send some encouragement', 'See you at seven');
  await pressControl(page, 'Send');
  const post = page
    .getByRole('article')
    .filter({ hasText: 'See you at seven' });
  await pressControl(post, /^Options/);
  await pressControl(page, 'Delete post');

  await pressControl(page, 'Undo');

  await expect(post).toBeInViewport();
});

test('a member joins the owner’s new challenge and appears on its leaderboard', async ({
  page,
}) => {
  const { owner, group } = await createGroup();
  const member = await addMember(group, 'Mika');
  await openGroup(page, owner);
  await pressControl(page, 'Challenges', 'tab');
  await pressControl(page, 'New challenge');
  await pressControl(page, 'Start challenge');
  await expect(page.getByText('Join challenge')).toBeVisible();

  await openGroup(page, member);
  await pressControl(page, /^6 workouts in 14 days/);
  await pressControl(page, 'Join challenge');
  await pressControl(page, 'Share and join');

  await expect(page.getByLabel('Rank 1: You, 1 of 6').last()).toBeVisible();
});

test('the feed loads its next page on scrolling', async ({ page }) => {
  const { owner, group } = await createGroup();
  for (let index = 0; index < 25; index += 1) {
    await callServer('POST', `/groups/${group.id}/feed`, {
      token: owner.token,
      body: { text: `Post ${index}` },
    });
  }
  await openGroup(page, owner);
  await page.getByText('Post 24').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Post 0')).toBeVisible({ timeout: 500 });
  }).toPass();
});
