import { calculateAge } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useUser } from '../../context/SessionContext';
import { useLatestWeightKg } from '../../hooks/settings/useLatestWeightKg';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card, DarkCard } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';

function ProfileFigure({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <Card accessible style={styles.figure}>
      <AppText variant="label" align="center">
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

export function ProfileCard({ onEdit }: { onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const { displayName, birthDate, heightCm } = useProfile();
  const { email } = useUser().session;
  const weightKg = useLatestWeightKg();
  const today = useToday();

  return (
    <DarkCard>
      <Column gap={14}>
        <Row gap={12}>
          <Avatar name={displayName ?? email} size={52} isCurrentUser />
          <Column flex={1}>
            <AppText variant="section" numberOfLines={1}>
              {displayName ?? t('settings.profile.unnamed')}
            </AppText>
            <AppText
              variant="small"
              color="textMuted"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {email}
            </AppText>
          </Column>
          <IconButton
            icon="pencil-outline"
            label={t('settings.profile.edit')}
            onPress={onEdit}
          />
        </Row>
        <Row gap={8} align="stretch">
          <ProfileFigure
            label={t('settings.profile.age')}
            value={formatNumber(calculateAge(birthDate, today))}
          />
          <ProfileFigure
            label={t('profile.quantities.height')}
            value={formatQuantity('height', heightCm)}
          />
          {weightKg !== undefined && (
            <ProfileFigure
              label={t('profile.quantities.weight')}
              value={formatQuantity('weight', weightKg)}
            />
          )}
        </Row>
      </Column>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
});
