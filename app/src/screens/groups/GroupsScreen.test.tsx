import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/FakeServer';
import { buildGroup, renderGroups } from '../../../test/groups';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function submitInviteCode(text, handler = () => buildGroup()) {
  const app = await renderGroups({
    handlers: { 'POST /groups/join': handler },
  });
  await pressControl(/Join with a code/);
  await fillField('Invite code', text);
  await pressControl('Join group');
  return app.server.listRequests('POST /groups/join');
}

it('shows "Needs a connection" when offline', async () => {
  const app = await renderApp();
  act(() => app.connectivity.setOnline(false));

  await pressControl('Groups', 'tab');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

it('creates a group with only the chosen share flag on', async () => {
  const app = await renderGroups({
    handlers: { 'POST /groups': () => buildGroup() },
  });
  await pressControl(/Create a group/);
  await fillField('Group name', 'Runners');
  await pressControl('Share workouts', 'switch');

  await pressControl('Create group');

  expect(app.server.listRequests('POST /groups')).toMatchObject([
    {
      body: {
        name: 'Runners',
        shareFlags: { workouts: true, streak: false, weight: false },
      },
    },
  ]);
});

it('joins with the code in a pasted invitation', async () => {
  const requests = await submitInviteCode(
    'Join my group on Sorrel and enter K7MQ 4XTD',
  );

  expect(requests).toMatchObject([{ body: { inviteCode: 'K7MQ4XTD' } }]);
});

it('rejects a code of 7 characters', async () => {
  await submitInviteCode('K7MQ4XT');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'An invite code has 8 letters and digits',
  );
});

it.each([
  [404, 'unknown_invite_code', /No group has this code/],
  [409, 'group_full', /full.*20 members/],
  [409, 'already_member', /already a member/],
  [429, 'too_many_requests', /too many tries/],
])('explains a %i %s response', async (statusCode, code, expectedText) => {
  await submitInviteCode('K7MQ4XTD', () =>
    buildErrorResponse(statusCode, code),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});
