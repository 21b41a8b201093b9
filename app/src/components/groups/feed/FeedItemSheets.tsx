import {
  type FeedItem,
  type Group,
  REPORT_REASONS,
  type ReportReason,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { getMemberName } from '../../../helpers/groupText.helper';
import { useBlockMenuItem } from '../../../hooks/groups/useBlockMenuItem';
import { useGroupMutation } from '../../../hooks/groups/useGroupMutation';
import { useIsOwner, useViewerId } from '../../../hooks/groups/useGroups';
import { useUndoableDeletion } from '../../../hooks/groups/useUndoableDeletion';
import { deletePost, reportFeedItem } from '../../../services/feed.service';
import { type MenuItem, MenuSheet } from '../../overlays/MenuSheet';
import { ReactionSheet } from './Reactions';

export type OpenItemSheet = {
  name: 'menu' | 'reactions' | 'report';
  item: FeedItem;
};

type Props = OpenItemSheet & {
  group: Group;
  /** `null` closes the sheet. */
  onOpenSheet: (sheet: OpenItemSheet | null) => void;
  onChangeSharing: () => void;
};
type SheetProps = Props & { onClose: () => void };

function ItemMenuSheet({
  group,
  item,
  onOpenSheet,
  onChangeSharing,
  onClose,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const isAuthor = useViewerId() === item.userId;
  const isOwner = useIsOwner(group);
  const blockItem = useBlockMenuItem(group.id, item);
  const startDeletion = useUndoableDeletion({
    id: item.id,
    undoMessage: t('groups.feed.deleted'),
    sendRequest: api => deletePost(api, item),
  });

  const items: MenuItem[] = [];
  if (isAuthor && item.kind === 'progress') {
    items.push({
      label: t('groups.feed.changeSharing'),
      icon: 'eye-outline',
      onPress: onChangeSharing,
    });
  }
  if (!isAuthor) {
    items.push(
      {
        label: t('groups.report.action'),
        icon: 'flag-outline',
        onPress: () => onOpenSheet({ name: 'report', item }),
      },
      blockItem,
    );
  }
  if (item.kind === 'encouragement' && (isAuthor || isOwner)) {
    items.push({
      label: t('groups.feed.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: startDeletion,
    });
  }

  return (
    <MenuSheet
      title={
        isAuthor
          ? t('groups.feed.ownPost')
          : t('groups.feed.memberPost', { name: getMemberName(item, t) })
      }
      items={items}
      onClose={onClose}
    />
  );
}

function ReportSheet({ item, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const { mutate } = useGroupMutation({
    mutationFn: (reason: ReportReason) => reportFeedItem(api, item, reason),
    onSuccess: () => showToast({ message: t('groups.report.sent') }),
  });

  return (
    <MenuSheet
      title={t('groups.report.title')}
      items={REPORT_REASONS.map(reason => ({
        label: t(`groups.report.reasons.${reason}`),
        onPress: () => mutate(reason),
      }))}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  menu: ItemMenuSheet,
  reactions: ReactionSheet,
  report: ReportSheet,
};

/** Rendered outside the list, whose rows are recycled. */
export function FeedItemSheets(props: Props): ReactNode {
  const ItemSheet = SHEETS[props.name];
  return <ItemSheet {...props} onClose={() => props.onOpenSheet(null)} />;
}
