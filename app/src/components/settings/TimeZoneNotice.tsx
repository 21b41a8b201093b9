import { getTimeZoneCity } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeZoneSetting } from '../../hooks/settings/useTimeZoneSetting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../layout/Stack';
import { Tile } from '../Picture';

/** Offers to switch when the device's time zone differs from the profile's. */
export function TimeZoneNotice(): ReactNode {
  const { t } = useTranslation();
  const { profileTimeZone, deviceTimeZone, isSwitchOffered, selectTimeZone } =
    useTimeZoneSetting();
  if (!isSwitchOffered) {
    return null;
  }
  const cities = {
    deviceCity: getTimeZoneCity(deviceTimeZone),
    profileCity: getTimeZoneCity(profileTimeZone),
  };

  return (
    <Card>
      <Column gap={12}>
        <Row gap={10} align="flex-start">
          <Tile picture="airplane" backgroundColor="waterContainer" />
          <Column flex={1} gap={1}>
            <AppText role="heading" variant="label">
              {t('settings.timeZone.notice.title', cities)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('settings.timeZone.notice.message', cities)}
            </AppText>
          </Column>
        </Row>
        <Row isWrapping>
          <Button
            label={t('settings.timeZone.notice.keep', cities)}
            variant="outlined"
            isCompact
            onPress={() => selectTimeZone(profileTimeZone)}
            style={styles.button}
          />
          <Button
            label={t('settings.timeZone.notice.switch', cities)}
            isCompact
            onPress={() => selectTimeZone(deviceTimeZone)}
            style={styles.button}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
