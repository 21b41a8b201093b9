import { z } from 'zod';
import { createTextSchema, instantSchema } from '../validation/schemas.ts';
import { inviteCodeSchema } from './inviteCode.ts';

export const MAX_MEMBER_COUNT = 20;
export const MAX_GROUPS_PER_USER = 20;
export const MAX_GROUP_NAME_LENGTH = 40;
export const SHARE_FLAG_NAMES = ['workouts', 'streak', 'weight'] as const;

const shareFlagsSchema = z.strictObject({
  weight: z.boolean(),
  workouts: z.boolean(),
  streak: z.boolean(),
});

export const DEFAULT_SHARE_FLAGS: ShareFlags = {
  weight: false,
  workouts: false,
  streak: false,
};

const groupNameSchema = createTextSchema(MAX_GROUP_NAME_LENGTH).min(1);

const groupMemberSchema = z.object({
  userId: z.uuid(),
  displayName: z.string().nullable(),
  role: z.enum(['owner', 'member']),
  joinedAt: instantSchema,
  /** Whether the requesting user has blocked this member. */
  isBlocked: z.boolean(),
});

export const groupSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  name: z.string(),
  inviteCode: z.string(),
  createdAt: instantSchema,
  /** In join order. */
  members: z.array(groupMemberSchema),
  /** The requesting user's flags. Other members' flags are private. */
  shareFlags: shareFlagsSchema,
});

export const createGroupRequestSchema = z.object({
  /** A repeated request with the same id creates nothing. */
  id: z.uuid().optional(),
  name: groupNameSchema,
  shareFlags: shareFlagsSchema.default(DEFAULT_SHARE_FLAGS),
});

export const joinGroupRequestSchema = z.object({
  inviteCode: inviteCodeSchema,
  shareFlags: shareFlagsSchema.default(DEFAULT_SHARE_FLAGS),
});

export const renameGroupRequestSchema = z.object({ name: groupNameSchema });

/** An omitted flag keeps its value. */
export const membershipRequestSchema = z.object({
  shareFlags: shareFlagsSchema.partial(),
});

export type ShareFlags = z.infer<typeof shareFlagsSchema>;
export type ShareFlagName = keyof ShareFlags;
export type GroupMember = z.infer<typeof groupMemberSchema>;
export type Group = z.infer<typeof groupSchema>;
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;
export type JoinGroupRequest = z.infer<typeof joinGroupRequestSchema>;
export type RenameGroupRequest = z.infer<typeof renameGroupRequestSchema>;
export type MembershipRequest = z.infer<typeof membershipRequestSchema>;
