import { randomUUID } from 'node:crypto';
import { addDays, REACTION_TYPES } from '@sorrel/domain';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { ChallengesRepository } from '../../src/groups/challenges/challenges.repository.ts';
import { FeedRepository } from '../../src/groups/feed/feed.repository.ts';
import { FeedService } from '../../src/groups/feed/feed.service.ts';
import { generateInviteCode } from '../../src/groups/generateInviteCode.ts';
import { GroupsRepository } from '../../src/groups/groups.repository.ts';
import { MembersRepository } from '../../src/groups/members/members.repository.ts';
import type { SeedContext } from './seedContext.ts';
import { DEMO_MEMBERS, seedGroupMember } from './seedGroupMembers.ts';

/** `memberIds` is in join order, starting with the demo account. */
type GroupContext = SeedContext & { groupId: string; memberIds: string[] };

const GROUP_AGE_DAYS = 24;
const REACTED_ITEM_COUNT = 8;

const POSTS = [
  {
    memberIndex: 3,
    hoursAgo: 3,
    text: 'Cold and dark out there, and you all still showed up. Proud of this crew!',
  },
  {
    memberIndex: 1,
    hoursAgo: 21,
    text: 'Anyone up for a long walk on Sunday?',
  },
  {
    memberIndex: 0,
    hoursAgo: 44,
    text: 'Halfway to twelve workouts. Keep it up, everyone.',
  },
  {
    memberIndex: 2,
    hoursAgo: 70,
    text: 'First 5 km without stopping. Thanks for the push!',
  },
];

/** Offsets are in days from today. */
const CHALLENGES = [
  {
    type: 'workouts',
    target: 12,
    startOffset: -12,
    endOffset: 15,
    hasOwnerJoined: true,
  },
  {
    type: 'water_days',
    target: 10,
    startOffset: 3,
    endOffset: 16,
    hasOwnerJoined: false,
  },
  {
    type: 'log_days',
    target: 10,
    startOffset: -18,
    endOffset: -5,
    hasOwnerJoined: true,
  },
] as const;

async function seedMemberships(
  context: SeedContext,
  groupId: string,
): Promise<string[]> {
  const memberships = [
    {
      userId: context.userId,
      shareFlags: { workouts: true, streak: true, weight: false },
    },
  ];
  for (const member of DEMO_MEMBERS) {
    memberships.push({
      userId: await seedGroupMember(context, member),
      shareFlags: member.shareFlags,
    });
  }
  const repository = context.app.get(MembersRepository);
  for (const [index, { userId, shareFlags }] of memberships.entries()) {
    await repository.insertMembership(
      groupId,
      userId,
      shareFlags,
      subDays(Date.now(), GROUP_AGE_DAYS - index),
    );
  }
  return memberships.map(membership => membership.userId);
}

async function seedPosts({
  app,
  userId,
  groupId,
  memberIds,
}: GroupContext): Promise<void> {
  for (const { memberIndex, hoursAgo, text } of POSTS) {
    await app.get(FeedRepository).insertPost({
      groupId,
      id: randomUUID(),
      userId: memberIds[memberIndex] ?? userId,
      text,
      at: subHours(Date.now(), hoursAgo),
    });
  }
}

async function seedReactions({
  app,
  userId,
  groupId,
  memberIds,
}: GroupContext): Promise<void> {
  const { items } = await app.get(FeedService).getFeedPage(userId, groupId);
  for (const [itemIndex, item] of items
    .slice(0, REACTED_ITEM_COUNT)
    .entries()) {
    const otherMemberIds = memberIds.filter(id => id !== item.userId);
    for (const [memberIndex, memberId] of otherMemberIds.entries()) {
      const typeIndex =
        (itemIndex * 2 + (memberIndex % 2)) % REACTION_TYPES.length;
      await app.get(FeedRepository).insertReaction({
        groupId,
        itemId: item.id,
        userId: memberId,
        type: REACTION_TYPES[typeIndex] ?? 'clap',
        authorId: item.userId,
        at: new Date(),
      });
    }
  }
}

async function seedChallenges({
  app,
  today,
  groupId,
  memberIds,
}: GroupContext): Promise<void> {
  const repository = app.get(ChallengesRepository);
  for (const {
    type,
    target,
    startOffset,
    endOffset,
    hasOwnerJoined,
  } of CHALLENGES) {
    const challengeId = randomUUID();
    await repository.insertChallenge(groupId, challengeId, {
      type,
      target,
      start: addDays(today, startOffset),
      end: addDays(today, endOffset),
    });
    for (const memberId of memberIds.slice(hasOwnerJoined ? 0 : 1)) {
      await repository.insertParticipant(
        groupId,
        challengeId,
        memberId,
        new Date(),
      );
    }
  }
}

/** Writes through the repositories, because the services would date everything now. */
export async function seedGroup(context: SeedContext): Promise<void> {
  const groupId = randomUUID();
  await context.app
    .get(GroupsRepository)
    .insertGroup(
      groupId,
      'Morning crew',
      generateInviteCode(),
      subDays(Date.now(), GROUP_AGE_DAYS),
    );
  const memberIds = await seedMemberships(context, groupId);
  const groupContext = { ...context, groupId, memberIds };

  await seedPosts(groupContext);
  await seedReactions(groupContext);
  await seedChallenges(groupContext);
}
