import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from '../validation/schemas.ts';

export const MAX_POST_LENGTH = 140;
export const FEED_PAGE_SIZE = 20;
export const STREAK_MILESTONES = [
  3, 7, 14, 21, 30, 50, 75, 100, 150, 200, 250, 300, 365,
];
export const REACTION_TYPES = [
  'biceps',
  'fire',
  'clap',
  'party',
  'heart',
] as const;
export const REPORT_REASONS = [
  'harassment',
  'harmful_advice',
  'spam',
  'other',
] as const;

const CURSOR_SEPARATOR = '_';

export const reactionTypeSchema = z.enum(REACTION_TYPES);

/** `date` is in the member's own time zone. */
const sharedProgressSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('workout'),
    date: localDateSchema,
    title: z.string(),
    durationMin: z.int(),
  }),
  z.object({
    type: z.literal('streak'),
    date: localDateSchema,
    dayCount: z.int(),
  }),
  z.object({
    type: z.literal('weight_trend'),
    date: localDateSchema,
    changeKg: z.number(),
  }),
]);

const reactionSummarySchema = z.object({
  type: reactionTypeSchema,
  count: z.int(),
  /** Whether `count` includes the requesting user. */
  hasReacted: z.boolean(),
});

const feedItemSchema = z.object({
  id: idSchema,
  groupId: z.uuid(),
  userId: z.uuid(),
  displayName: z.string().nullable(),
  kind: z.enum(['progress', 'encouragement']),
  /** Set when `kind` is `encouragement`. */
  text: z.string().nullable(),
  /** Set when `kind` is `progress`. The app words it in the reader's language and units. */
  progress: sharedProgressSchema.nullable(),
  at: instantSchema,
  reactions: z.array(reactionSummarySchema),
});

export const feedPageSchema = z.object({
  /** Newest first. */
  items: z.array(feedItemSchema),
  nextCursor: z.string().nullable(),
});

const feedCursorSchema = z
  .string()
  .transform(cursor => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([instantSchema, idSchema]))
  .transform(([at, id]) => ({ at, id }));

export const feedQuerySchema = z.object({
  cursor: feedCursorSchema.optional(),
});

export const postRequestSchema = z.object({
  /** A repeated request with the same id creates nothing. */
  id: z.uuid().optional(),
  text: createTextSchema(MAX_POST_LENGTH).min(1),
});

export const reportRequestSchema = z.object({ reason: z.enum(REPORT_REASONS) });

export type SharedProgress = z.infer<typeof sharedProgressSchema>;
export type ReactionType = z.infer<typeof reactionTypeSchema>;
export type ReactionSummary = z.infer<typeof reactionSummarySchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type FeedPosition = z.infer<typeof feedCursorSchema>;
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type PostRequest = z.infer<typeof postRequestSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ReportReason = ReportRequest['reason'];

export function formatFeedCursor({ at, id }: FeedPosition): string {
  return `${at}${CURSOR_SEPARATOR}${id}`;
}
