import { addDays } from '@sorrel/domain';
import { captureScreen } from '../support/captureScreen.ts';
import {
  addMember,
  createGroup,
  openGroup,
  openGroups,
} from '../support/groups.ts';
import {
  callServer,
  createAccount,
  createDemoAccount,
  expect,
  fillField,
  getToday,
  openHome,
  pressControl,
  setOnline,
  test,
} from '../support/test.ts';

async function captureWhenVisible(page, text, name) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, `groups-${name}`);
}

test('group feed and members', async ({ page }) => {
  await openGroups(page, await createDemoAccount());
  await captureWhenVisible(page, /taking part/, 'list');

  await pressControl(page, /Morning crew/);
  await captureWhenVisible(page, /Proud of this crew/, 'feed');

  await page.getByRole('button', { name: 'Add a reaction' }).nth(3).click();
  await captureScreen(page, 'groups-feed-reactions');

  await pressControl(page, 'Love', 'checkbox');
  await page
    .getByRole('button', { name: /post by Noor/ })
    .first()
    .click();
  await captureScreen(page, 'groups-feed-menu');

  await pressControl(page, 'Report post');
  await captureScreen(page, 'groups-feed-report');

  await pressControl(page, 'Spam or advertising');
  await captureWhenVisible(page, /^Reported/, 'feed-reported');

  await pressControl(page, 'Members', 'tab');
  await expect(page.getByText(/^Reported/)).toBeHidden();
  await captureScreen(page, 'groups-members');

  await pressControl(page, 'Invite friends');
  await captureScreen(page, 'groups-invite');

  await pressControl(page, 'Close');
  await pressControl(page, 'Options for Sam Rossi');
  await pressControl(page, 'Remove from group');
  await captureScreen(page, 'groups-members-remove');

  await pressControl(page, 'Remove');
  await pressControl(page, 'Rename group');
  await captureScreen(page, 'groups-members-rename');
});

test('group challenges', async ({ page }) => {
  await openGroup(page, await createDemoAccount());
  await pressControl(page, 'Challenges', 'tab');
  await captureWhenVisible(page, 'Upcoming', 'challenges');

  await pressControl(page, /^12 workouts/);
  await captureScreen(page, 'groups-challenge-active');

  await pressControl(page, 'Back');
  await pressControl(page, /^Log meals/);
  await captureScreen(page, 'groups-challenge-ended');

  await pressControl(page, 'Back');
  await pressControl(page, /^Water target/);
  await captureScreen(page, 'groups-challenge-upcoming');

  await pressControl(page, 'Back');
  await pressControl(page, 'Members', 'tab');
  await pressControl(page, 'Share workouts', 'switch');
  await pressControl(page, 'Challenges', 'tab');
  await pressControl(page, /^12 workouts/);
  await captureWhenVisible(page, /You’re hidden/, 'challenge-hidden');

  await pressControl(page, 'Back');
  await pressControl(page, 'New challenge');
  await captureScreen(page, 'groups-challenge-new');

  await fillField(page, 'Target', '99');
  await captureScreen(page, 'groups-challenge-new-invalid');

  await fillField(page, 'Target', '8');
  await pressControl(page, 'Start challenge');
  await pressControl(page, 'Join challenge');
  await captureScreen(page, 'groups-challenge-join');
});

test('first group', async ({ page }) => {
  await openHome(
    page,
    await createAccount({ profile: { displayName: 'Alex' } }),
  );
  await setOnline(page, false);
  await pressControl(page, 'Groups', 'tab');
  await captureWhenVisible(page, 'Needs a connection', 'start-offline');

  await setOnline(page, true);
  await captureWhenVisible(page, 'Better with friends', 'start-empty');

  await pressControl(page, 'Join with a code');
  await fillField(page, 'Invite code', 'K7MQ 4XTD');
  await pressControl(page, 'Join group');
  await captureWhenVisible(page, /No group has this code/, 'start-join');

  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');
  await pressControl(page, 'Create a group');
  await fillField(page, 'Group name', 'Sunday runners');
  await pressControl(page, 'Share workouts', 'switch');
  await captureScreen(page, 'groups-start-create');

  await pressControl(page, 'Create group');
  await captureWhenVisible(page, 'Nothing here yet', 'start-feed');

  await pressControl(page, 'Challenges', 'tab');
  await captureWhenVisible(page, 'No challenges yet', 'start-challenges');
});

test('group with long texts, loading, offline and after removal', async ({
  page,
}) => {
  const { owner, group } = await createGroup(
    'Morning crew of the northern river banks',
  );
  const shareFlags = { weight: true, workouts: true, streak: true };
  const viewer = await addMember(group, 'Mika', shareFlags);
  const author = await addMember(
    group,
    'Maximiliane von Hohenzollern',
    shareFlags,
  );
  const path = `/groups/${group.id}`;
  const challenge = await callServer('POST', `${path}/challenges`, {
    token: owner.token,
    body: {
      type: 'workouts',
      target: 200,
      start: getToday(),
      end: addDays(getToday(), 99),
    },
  });
  await callServer(
    'PUT',
    `${path}/challenges/${challenge.id}/participation`,
    author,
  );
  await callServer('POST', `${path}/feed`, {
    token: author.token,
    body: { text: `W${'o'.repeat(137)}w!` },
  });

  const feedRoute = new Promise(resolve =>
    page.route('**/feed', resolve, { times: 1 }),
  );
  await openGroup(page, viewer);
  await captureScreen(page, 'groups-state-loading');

  await (await feedRoute).continue();
  await fillField(page, 'Send some encouragement', 'Well done! '.repeat(14));
  await captureWhenVisible(page, /Wooo/, 'state-long-texts');

  await setOnline(page, false);
  await captureScreen(page, 'groups-state-offline');

  await callServer('DELETE', `${path}/members/${viewer.userId}`, owner);
  await setOnline(page, true);
  await captureWhenVisible(page, /no longer in this group/, 'state-removed');
});
