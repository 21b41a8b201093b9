import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, DarkCard } from '../../components/Card';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Column, Row } from '../../components/layout/Stack';
import { Picture } from '../../components/Picture';
import { LinkRow } from '../../components/settings/LinkRow';
import { useApi } from '../../context/SessionContext';

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  return (
    <Screen header={<ScreenHeader title={t('privacyNotice.title')} />}>
      <DarkCard>
        <Row gap={14}>
          <Picture name="lock" size={48} />
          <Column flex={1}>
            <AppText>{t('privacyNotice.summary')}</AppText>
          </Column>
        </Row>
      </DarkCard>
      {t('privacyNotice.sections', { returnObjects: true }).map(section => (
        <Card key={section.title}>
          <Column gap={4}>
            <AppText role="heading" variant="section">
              {section.title}
            </AppText>
            <AppText color="textMuted">{section.text}</AppText>
          </Column>
        </Card>
      ))}
      <ListCard>
        <LinkRow
          icon="email-outline"
          title={t('account.operatorDetails')}
          url={api.getUri({ url: '/privacy' })}
        />
      </ListCard>
    </Screen>
  );
}
