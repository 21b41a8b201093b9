import { DEFAULT_SHARE_FLAGS } from '@sorrel/domain';
import { TEST_INSTANT } from '@sorrel/domain/test';
import { TEST_SESSION } from './FakeServer';
import { pressControl, renderApp } from './renderApp';

const GROUP_ID = '0b7e5c1a-3f2d-4e6b-8a9c-1d2e3f4a5b6c';
const CHALLENGE_ID = '5a1b2c3d-4e5f-4a6b-9c7d-8e9f0a1b2c3d';

export const GROUP_PATH = `/groups/${GROUP_ID}`;
export const CHALLENGE_PATH = `${GROUP_PATH}/challenges/${CHALLENGE_ID}`;
export const VIEWER = { userId: TEST_SESSION.userId, displayName: 'Alex' };
export const MIKA = {
  userId: '9f8e7d6c-5b4a-4392-8170-6f5e4d3c2b1a',
  displayName: 'Mika',
};

/** The first of `members` is the owner. */
export function buildGroup(members = [VIEWER, MIKA]) {
  return {
    id: GROUP_ID,
    ownerId: members[0].userId,
    name: 'Morning crew',
    inviteCode: 'K7MQ4XTD',
    createdAt: TEST_INSTANT,
    shareFlags: DEFAULT_SHARE_FLAGS,
    members: members.map((member, index) => ({
      ...member,
      role: index === 0 ? 'owner' : 'member',
      joinedAt: TEST_INSTANT,
      isBlocked: false,
    })),
  };
}

export function buildFeedItem(overrides = {}) {
  return {
    ...MIKA,
    id: 'p1',
    groupId: GROUP_ID,
    kind: 'encouragement',
    text: 'Keep going!',
    progress: null,
    at: TEST_INSTANT,
    reactions: [],
    ...overrides,
  };
}

export function buildChallenge(overrides = {}) {
  return {
    id: CHALLENGE_ID,
    groupId: GROUP_ID,
    type: 'workouts',
    target: 12,
    start: '2027-01-01',
    end: '2027-01-31',
    state: 'active',
    hasJoined: false,
    leaderboard: [],
    ...overrides,
  };
}

/** Opens the Groups tab, with a server that has one group. */
export async function renderGroups({
  group = buildGroup(),
  items = [],
  challenges = [],
  handlers,
  profile,
} = {}) {
  const app = await renderApp({
    profile,
    handlers: {
      'GET /groups': () => [group],
      [`GET ${GROUP_PATH}/feed`]: () => ({ items, nextCursor: null }),
      [`GET ${GROUP_PATH}/challenges`]: () => challenges,
      ...handlers,
    },
  });
  await pressControl('Groups', 'tab');
  return app;
}

export async function renderGroup(options) {
  const app = await renderGroups(options);
  await pressControl(/Morning crew/);
  return app;
}
