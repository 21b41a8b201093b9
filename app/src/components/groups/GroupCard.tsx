import { type Group, SHARE_FLAG_NAMES } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { useFeaturedChallenge } from '../../hooks/groups/useChallenges';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { Touchable } from '../Touchable';
import { ChallengeHeading } from './challenges/ChallengeHeading';
import { MemberAvatar } from './MemberAvatar';

type Props = { group: Group; onPress: () => void };

const MAX_AVATAR_COUNT = 5;

export function GroupCard({ group, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const challenge = useFeaturedChallenge(group.id);
  const sharedNames = SHARE_FLAG_NAMES.filter(
    flagName => group.shareFlags[flagName],
  ).map(flagName => t(`groups.shareFlags.${flagName}.name`));

  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        <Row>
          <Column flex={1} gap={2}>
            <AppText variant="section">{group.name}</AppText>
            <AppText variant="caption" color="textMuted">
              {sharedNames.length > 0
                ? t('groups.list.shared', { names: sharedNames.join(', ') })
                : t('groups.list.nothingShared')}
            </AppText>
          </Column>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </Row>
        <Row gap={4} isWrapping>
          {group.members.slice(0, MAX_AVATAR_COUNT).map(member => (
            <MemberAvatar key={member.userId} member={member} size={34} />
          ))}
          <AppText variant="small" color="textMuted" style={styles.memberCount}>
            {t('groups.memberCount', { count: group.members.length })}
          </AppText>
        </Row>
        {challenge && (
          <View
            style={[
              styles.challenge,
              { backgroundColor: colors.primaryContainer },
            ]}
          >
            <ChallengeHeading challenge={challenge} titleVariant="label" />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  memberCount: { marginLeft: 4 },
  challenge: { padding: 10, borderRadius: RADII.tile },
});
