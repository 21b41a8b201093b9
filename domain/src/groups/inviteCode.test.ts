import { expect, it } from 'vitest';
import { findInviteCode, inviteCodeSchema } from './inviteCode.ts';

it.each(['K7MQ4XTD', 'k7mq 4xtd', ' K7MQ-4XTD\n', 'k7mq\u00a04xtd'])(
  'normalizes %j',
  text => {
    expect(inviteCodeSchema.parse(text)).toBe('K7MQ4XTD');
  },
);

it.each(['', 'K7MQ4XT', 'K7MQ4XTDA', 'K7MQ4XT!'])('rejects %j', text => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});

it('finds the code in an invitation whose group name resembles one', () => {
  expect(findInviteCode('Join “TEAM MATE” with this code: K7MQ 4XTD')).toBe(
    'K7MQ 4XTD',
  );
});
