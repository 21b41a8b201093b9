import type { LocalTime } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useLocalTime, useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Column } from '../layout/Stack';

function getDayPeriod(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader({
  onOpenSettings,
}: {
  onOpenSettings: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { displayName } = useProfile();
  const today = useToday();
  const greeting = t(`home.greetings.${getDayPeriod(useLocalTime())}`);

  return (
    <ScreenHeader leading="none">
      {displayName !== null && <Avatar name={displayName} isCurrentUser />}
      <Column flex={1}>
        <AppText variant="caption" color="textMuted">
          {formatDate(today, 'full')}
        </AppText>
        <AppText role="heading" variant="section" numberOfLines={2}>
          {displayName === null
            ? greeting
            : t('home.greetingWithName', {
                greeting,
                name: displayName.split(' ')[0],
              })}
        </AppText>
      </Column>
      <IconButton
        icon="cog-outline"
        label={t('home.settings')}
        onPress={onOpenSettings}
      />
    </ScreenHeader>
  );
}
