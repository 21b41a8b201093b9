import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './layout/Stack';

export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Icon name="information-outline" size={17} color="textMuted" />
      <Column flex={1}>
        <AppText variant="caption" color="textMuted">
          {t('common.disclaimer')}
        </AppText>
      </Column>
    </Row>
  );
}
