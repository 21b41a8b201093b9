import {
  type FeedItem,
  REACTION_TYPES,
  type ReactionSummary,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetReaction } from '../../../hooks/groups/useFeed';
import { AppText } from '../../AppText';
import { Chip } from '../../forms/Chip';
import { OptionTile } from '../../forms/OptionTile';
import { IconButton } from '../../IconButton';
import { Row } from '../../layout/Stack';
import { Sheet } from '../../overlays/Sheet';
import { Picture } from '../../Picture';

type RowProps = { item: FeedItem; onOpenPicker: () => void };
type SheetProps = { item: FeedItem; onClose: () => void };

/** Offered on an item without reactions, so that the first one takes one tap. */
const SUGGESTED_REACTION: ReactionSummary = {
  type: 'clap',
  count: 0,
  hasReacted: false,
};

export function ReactionRow({ item, onOpenPicker }: RowProps): ReactNode {
  const { t } = useTranslation();
  const setReaction = useSetReaction(item.groupId);
  const reactions =
    item.reactions.length > 0 ? item.reactions : [SUGGESTED_REACTION];

  return (
    <Row gap={6} isWrapping>
      {reactions.map(({ type, count, hasReacted }) => (
        <Chip
          key={type}
          role="checkbox"
          picture={type}
          label={count > 0 ? String(count) : t(`groups.reactions.${type}`)}
          accessibilityLabel={`${t(`groups.reactions.${type}`)}, ${count}`}
          isSelected={hasReacted}
          onPress={() => setReaction(item, { type, hasReacted: !hasReacted })}
        />
      ))}
      {reactions.length < REACTION_TYPES.length && (
        <IconButton
          icon="emoticon-plus-outline"
          variant="plain"
          size={36}
          label={t('groups.feed.addReaction')}
          onPress={onOpenPicker}
        />
      )}
    </Row>
  );
}

export function ReactionSheet({ item, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const setReaction = useSetReaction(item.groupId);

  return (
    <Sheet title={t('groups.feed.addReaction')} onClose={onClose}>
      <Row gap={6} align="stretch">
        {REACTION_TYPES.map(type => {
          const hasReacted = item.reactions.some(
            reaction => reaction.type === type && reaction.hasReacted,
          );
          return (
            <OptionTile
              key={type}
              role="checkbox"
              isSelected={hasReacted}
              onPress={() => {
                setReaction(item, { type, hasReacted: !hasReacted });
                onClose();
              }}
            >
              <Picture name={type} size={38} />
              <AppText variant="caption" weight="semibold" align="center">
                {t(`groups.reactions.${type}`)}
              </AppText>
            </OptionTile>
          );
        })}
      </Row>
    </Sheet>
  );
}
