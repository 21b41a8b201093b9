import { addDays } from '@sorrel/domain';
import { buildWeightEntry, buildWorkout } from '@sorrel/domain/test';
import {
  callServer,
  createAccount,
  getToday,
  openHome,
  pressControl,
} from './test.ts';

/** A finished workout, and two weights that lower the trend by 0.4 kg. */
function buildProgressRecords() {
  const today = getToday();
  const yesterday = addDays(today, -1);
  return [
    {
      type: 'workout',
      data: buildWorkout({
        state: 'done',
        date: today,
        title: 'Lower body',
        startedAt: new Date().toISOString(),
      }),
    },
    {
      type: 'weight_entry',
      id: yesterday,
      data: buildWeightEntry({ date: yesterday, kg: 187.3 }),
    },
    {
      type: 'weight_entry',
      id: today,
      data: buildWeightEntry({ date: today, kg: 183.3 }),
    },
  ];
}

/** A group whose only member is its owner, Alex. */
export async function createGroup(name = 'Morning crew') {
  const owner = await createAccount({ profile: { displayName: 'Alex' } });
  const group = await callServer('POST', '/groups', {
    token: owner.token,
    body: { name },
  });
  return { owner, group };
}

export async function addMember({ inviteCode }, displayName, shareFlags) {
  const member = await createAccount({
    profile: { displayName },
    records: buildProgressRecords(),
  });
  await callServer('POST', '/groups/join', {
    token: member.token,
    body: { inviteCode, shareFlags },
  });
  return member;
}

export async function openGroups(page, account) {
  await openHome(page, account);
  await pressControl(page, 'Groups', 'tab');
}

export async function openGroup(page, account) {
  await openGroups(page, account);
  await pressControl(page, /Morning crew/);
}
