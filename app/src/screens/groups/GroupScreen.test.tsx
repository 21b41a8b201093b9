import { METRIC_UNITS } from '@sorrel/domain';
import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/FakeServer';
import {
  buildChallenge,
  buildFeedItem,
  buildGroup,
  GROUP_PATH,
  MIKA,
  renderGroup,
  VIEWER,
} from '../../../test/groups';
import { advanceClock, fillField, pressControl } from '../../../test/renderApp';

async function renderOfflineGroup(options) {
  const app = await renderGroup(options);
  act(() => app.connectivity.setOnline(false));
}

describe('feed', () => {
  it.each([
    [-0.4, 'kg', '−0.4 kg'],
    [-0.4, 'lb', '−0.9 lb'],
    [0.04, 'kg', 'steady'],
  ])(
    'shows a change of %d kg to a viewer who uses %s as %s',
    async (changeKg, weight, expectedText) => {
      await renderGroup({
        profile: { units: { ...METRIC_UNITS, weight } },
        items: [
          buildFeedItem({
            kind: 'progress',
            progress: { type: 'weight_trend', date: '2027-01-07', changeKg },
          }),
        ],
      });

      expect(
        await screen.findByText(`Weight trend ${expectedText} · this week`),
      ).toBeOnTheScreen();
    },
  );

  it('shows a new post after a minute', async () => {
    const items = [];
    await renderGroup({ items });

    items.push(buildFeedItem());
    await advanceClock({ minutes: 1 });

    expect(await screen.findByText('Keep going!')).toBeOnTheScreen();
  });

  it('resends a failed post with the same text and id', async () => {
    const route = `POST ${GROUP_PATH}/feed`;
    const app = await renderGroup({
      handlers: { [route]: () => buildErrorResponse(500, 'internal_error') },
    });
    await fillField('Send some encouragement', 'Well done');
    await pressControl('Send');

    await pressControl('Send');

    const [firstRequest, secondRequest] = app.server.listRequests(route);
    expect(secondRequest.body).toEqual({
      id: firstRequest.body.id,
      text: 'Well done',
    });
  });

  it('shows a reaction before the server responds', async () => {
    await renderGroup({
      items: [buildFeedItem()],
      handlers: {
        [`PUT ${GROUP_PATH}/feed/p1/reactions/clap`]: () =>
          new Promise(jest.fn()),
      },
    });

    await pressControl('Cheer, 0', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Cheer, 1' })).toBeChecked();
  });

  it('reverts a reaction made offline', async () => {
    await renderOfflineGroup({ items: [buildFeedItem()] });

    await pressControl('Cheer, 0', 'checkbox');

    expect(
      screen.getByRole('checkbox', { name: 'Cheer, 0' }),
    ).not.toBeChecked();
  });

  it.each([
    [
      'Report post',
      'Spam or advertising',
      `POST ${GROUP_PATH}/feed/p1/reports`,
    ],
    ['Block Mika', 'Block', `PUT ${GROUP_PATH}/members/${MIKA.userId}/block`],
  ])(
    'sends the request for "%s" after "%s"',
    async (action, confirmation, expectedRoute) => {
      const app = await renderGroup({ items: [buildFeedItem()] });
      await pressControl('Options for the post by Mika');

      await pressControl(action);
      await pressControl(confirmation);

      expect(app.server.listRequests(expectedRoute)).toHaveLength(1);
    },
  );
});

describe('members', () => {
  it('shares the invite code as text', async () => {
    const app = await renderGroup({ items: [buildFeedItem()] });
    await pressControl('Invite friends');

    await pressControl('Share code');

    expect(app.sharing.sharedTexts).toEqual([
      expect.stringContaining('K7MQ 4XTD'),
    ]);
  });

  it('reverts a share flag changed offline', async () => {
    await renderOfflineGroup();
    await pressControl('Members', 'tab');

    await pressControl('Share weight trend', 'switch');

    expect(
      screen.getByRole('switch', { name: 'Share weight trend' }),
    ).not.toBeChecked();
  });

  it('names the next owner before the owner leaves', async () => {
    await renderGroup();
    await pressControl('Members', 'tab');

    await pressControl('Leave group');

    expect(screen.getByText(/Mika becomes the owner/)).toBeOnTheScreen();
  });

  it('returns to a list without the group after leaving', async () => {
    const groups = [buildGroup()];
    await renderGroup({
      handlers: {
        'GET /groups': () => groups,
        [`DELETE ${GROUP_PATH}/membership`]: () => groups.pop(),
      },
    });
    await pressControl('Members', 'tab');
    await pressControl('Leave group');

    await pressControl('Leave');

    expect(await screen.findByText('Better with friends')).toBeOnTheScreen();
  });
});

describe('challenges', () => {
  it('offers a member no new challenge', async () => {
    await renderGroup({ group: buildGroup([MIKA, VIEWER]) });

    await pressControl('Challenges', 'tab');

    expect(screen.queryByText('New challenge')).toBeNull();
  });

  it('states which count becomes visible before joining', async () => {
    await renderGroup({ challenges: [buildChallenge()] });
    await pressControl(/12 workouts in 31 days/);

    await pressControl('Join challenge');

    expect(
      screen.getByText(
        /how many workouts you finish from 1 January to 31 January/,
      ),
    ).toBeOnTheScreen();
  });

  it('shows a tie as a shared first place', async () => {
    const leaderboard = [MIKA, VIEWER].map(member => ({
      ...member,
      count: 5,
      rank: 1,
    }));

    await renderGroup({
      challenges: [
        buildChallenge({ end: '2027-01-07', state: 'ended', leaderboard }),
      ],
    });

    expect(await screen.findByText('You share first place')).toBeOnTheScreen();
  });
});
