import type { FeedItem } from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getMemberLabel,
  getMemberName,
} from '../../../helpers/groupText.helper';
import { useViewerId } from '../../../hooks/groups/useGroups';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../layout/Stack';
import { MemberAvatar } from '../MemberAvatar';
import type { OpenItemSheet } from './FeedItemSheets';
import { FeedItemTime } from './FeedItemTime';
import { ProgressText } from './ProgressText';
import { ReactionRow } from './Reactions';

type Props = { item: FeedItem; onOpenSheet: (sheet: OpenItemSheet) => void };

export const FeedItemCard = memo(function FeedItemCard({
  item,
  onOpenSheet,
}: Props): ReactNode {
  const { t } = useTranslation();
  const viewerId = useViewerId();

  return (
    <Card role="article">
      <Column gap={10}>
        <Row gap={10}>
          <MemberAvatar member={item} size={38} />
          <Column flex={1}>
            <AppText variant="label" numberOfLines={1}>
              {getMemberLabel(item, viewerId, t)}
            </AppText>
            <FeedItemTime item={item} />
          </Column>
          <IconButton
            // The focus returns here after a deletion, and must not follow the recycled row to another post.
            key={item.id}
            icon="dots-horizontal"
            variant="plain"
            size={36}
            label={t('groups.feed.options', { name: getMemberName(item, t) })}
            onPress={() => onOpenSheet({ name: 'menu', item })}
          />
        </Row>
        {item.progress ? (
          <ProgressText progress={item.progress} />
        ) : (
          <AppText>{item.text}</AppText>
        )}
        <ReactionRow
          item={item}
          onOpenPicker={() => onOpenSheet({ name: 'reactions', item })}
        />
      </Column>
    </Card>
  );
});
