import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column, Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { Tile } from '../Picture';
import { SettingsRow } from './SettingsRow';

export function DisclaimerRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <SettingsRow
        icon="stethoscope"
        title={t('settings.disclaimer.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('settings.disclaimer.title')}
          onClose={closeSheet}
          footer={
            <Button
              label={t('common.done')}
              variant="tonal"
              onPress={closeSheet}
            />
          }
        >
          <Row gap={12}>
            <Tile picture="stethoscope" size={64} />
            <Column flex={1}>
              <AppText variant="label">{t('common.disclaimer')}</AppText>
            </Column>
          </Row>
          <AppText color="textMuted">
            {t('settings.disclaimer.estimates')}
          </AppText>
          <AppText color="textMuted">
            {t('settings.disclaimer.conditions')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
