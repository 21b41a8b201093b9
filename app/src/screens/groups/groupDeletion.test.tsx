import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  buildChallenge,
  buildFeedItem,
  CHALLENGE_PATH,
  GROUP_PATH,
  renderGroup,
} from '../../../test/groups';
import { advanceClock, pressControl } from '../../../test/renderApp';

const DELETE_POST_ROUTE = `DELETE ${GROUP_PATH}/feed/p1`;

async function deletePost({ isOnline = true } = {}) {
  const items = [buildFeedItem()];
  const app = await renderGroup({
    items,
    handlers: { [DELETE_POST_ROUTE]: () => items.pop() },
  });
  act(() => app.connectivity.setOnline(isOnline));
  await pressControl('Options for the post by Mika');
  await pressControl('Delete post');
  return app;
}

it('hides a deleted post at once', async () => {
  await deletePost();

  expect(screen.queryByText('Keep going!')).toBeNull();
});

it('sends the deletion when Undo expires', async () => {
  const app = await deletePost();

  await advanceClock({ seconds: 6 });

  expect(app.server.listRequests(DELETE_POST_ROUTE)).toHaveLength(1);
});

it('sends the deletion when the app moves to the background', async () => {
  const app = await deletePost();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  act(() => handleAppStateChange('background'));
  await advanceClock();

  expect(app.server.listRequests(DELETE_POST_ROUTE)).toHaveLength(1);
});

it('keeps the post after Undo', async () => {
  await deletePost();

  await pressControl('Undo');
  await advanceClock({ seconds: 6 });

  expect(screen.getByText('Keep going!')).toBeOnTheScreen();
});

it('keeps the post while offline', async () => {
  await deletePost({ isOnline: false });

  expect(screen.getByText('Keep going!')).toBeOnTheScreen();
});

it('returns to the group after deleting a challenge', async () => {
  const challenges = [buildChallenge()];
  await renderGroup({
    challenges,
    handlers: { [`DELETE ${CHALLENGE_PATH}`]: () => challenges.pop() },
  });
  await pressControl('Challenges', 'tab');
  await pressControl(/12 workouts in 31 days/);

  await pressControl('Delete challenge');
  await advanceClock({ seconds: 6 });

  expect(screen.getByText('No challenges yet')).toBeOnTheScreen();
});
