import {
  getLocalTime,
  getTimeZoneCity,
  getTimeZoneCountry,
  isTimeZone,
  searchTimeZones,
} from '@sorrel/domain';
import { uniq } from 'es-toolkit';
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { TextField } from '../../components/forms/TextField';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useDependencies } from '../../context/AppContext';
import { useFormat } from '../../context/FormatContext';
import { useTimeZoneSetting } from '../../hooks/settings/useTimeZoneSetting';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

type RowProps = {
  timeZone: string;
  isSelected: boolean;
  isDeviceZone: boolean;
  onPress: () => void;
};

const COMMON_TIME_ZONES = [
  'Europe/London',
  'Europe/Lisbon',
  'Europe/Paris',
  'Europe/Berlin',
  'Europe/Helsinki',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Tokyo',
];

function TimeZoneRow({
  timeZone,
  isSelected,
  isDeviceZone,
  onPress,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatTime } = useFormat();
  const time = useSyncExternalStore(clock.subscribe, () =>
    getLocalTime(clock.getNowMs(), timeZone),
  );

  return (
    <ListRow
      leading={
        isSelected ? (
          <View role="img" aria-label={t('common.selected')}>
            <Icon name="check-circle" size={24} color="primary" />
          </View>
        ) : (
          <Icon name="circle-outline" size={24} color="mutedGraphic" />
        )
      }
      title={getTimeZoneCity(timeZone)}
      badge={isDeviceZone && <Badge label={t('settings.timeZone.device')} />}
      subtitle={getTimeZoneCountry(timeZone)}
      value={formatTime(time)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

export function TimeZoneScreen(): ReactNode {
  const { t } = useTranslation();
  const { profileTimeZone, deviceTimeZone, selectTimeZone } =
    useTimeZoneSetting();
  const leaveScreen = useLeaveGuard(false);
  const [query, setQuery] = useState('');
  const timeZones =
    query.trim() === ''
      ? uniq([profileTimeZone, deviceTimeZone, ...COMMON_TIME_ZONES]).filter(
          isTimeZone,
        )
      : searchTimeZones(query);

  return (
    <Screen header={<ScreenHeader title={t('settings.timeZone.title')} />}>
      <AppText color="textMuted">{t('settings.timeZone.message')}</AppText>
      <TextField
        label={t('settings.timeZone.search')}
        placeholder={t('settings.timeZone.search')}
        isLabelHidden
        icon="magnify"
        value={query}
        onChangeText={setQuery}
        maxLength={60}
        autoCorrect={false}
        returnKeyType="search"
      />
      {timeZones.length === 0 ? (
        <EmptyState
          isCompact
          picture="globe"
          title={t('settings.timeZone.empty.title')}
          message={t('settings.timeZone.empty.message')}
        />
      ) : (
        <ListCard key={query}>
          {timeZones.map(timeZone => (
            <TimeZoneRow
              key={timeZone}
              timeZone={timeZone}
              isSelected={timeZone === profileTimeZone}
              isDeviceZone={timeZone === deviceTimeZone}
              onPress={() => selectTimeZone(timeZone) && leaveScreen()}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
