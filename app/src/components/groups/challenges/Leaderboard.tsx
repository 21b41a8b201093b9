import type { LeaderboardRow } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMemberLabel } from '../../../helpers/groupText.helper';
import { useViewerId } from '../../../hooks/groups/useGroups';
import { AppText } from '../../AppText';
import { Row } from '../../layout/Stack';
import { ProgressBar } from '../../progress/ProgressBar';
import { MemberAvatar } from '../MemberAvatar';

type Props = { rows: LeaderboardRow[]; target: number };

export function Leaderboard({ rows, target }: Props): ReactNode {
  const { t } = useTranslation();
  const viewerId = useViewerId();

  return rows.map(row => {
    const name = getMemberLabel(row, viewerId, t);
    return (
      <Row
        key={row.userId}
        accessible
        aria-label={t('groups.challenge.row', {
          rank: row.rank,
          name,
          score: row.count,
          target,
        })}
      >
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.rank}
        >
          {row.count > 0 ? row.rank : '–'}
        </AppText>
        <MemberAvatar member={row} size={32} />
        <AppText
          variant="small"
          weight="semibold"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        <ProgressBar
          progress={row.count / target}
          height={8}
          color={row.userId === viewerId ? 'primary' : 'mutedGraphic'}
          style={styles.bar}
        />
        <AppText
          variant="small"
          weight="semibold"
          color={row.count >= target ? 'primary' : 'text'}
          align="right"
          style={styles.count}
        >
          {`${row.count} / ${target}`}
        </AppText>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  rank: { minWidth: 15 },
  name: { width: '30%' },
  bar: { flex: 1 },
  count: { minWidth: '17%' },
});
