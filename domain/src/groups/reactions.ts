import {
  REACTION_TYPES,
  type ReactionSummary,
  type ReactionType,
} from './feedItem.ts';

export type ReactionChange = { type: ReactionType; hasReacted: boolean };

/** Returns `reactions` after the requesting user's `change`. Applying a change twice counts it once. */
export function applyReaction(
  reactions: readonly ReactionSummary[],
  change: ReactionChange,
): ReactionSummary[] {
  return REACTION_TYPES.map(type => {
    const summary = reactions.find(reaction => reaction.type === type) ?? {
      type,
      count: 0,
      hasReacted: false,
    };
    const isChanged =
      type === change.type && summary.hasReacted !== change.hasReacted;
    return isChanged
      ? {
          type,
          hasReacted: change.hasReacted,
          count: summary.count + (change.hasReacted ? 1 : -1),
        }
      : summary;
  }).filter(summary => summary.count > 0);
}
