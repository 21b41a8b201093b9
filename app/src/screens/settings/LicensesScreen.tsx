import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { CreditSheet } from '../../components/settings/CreditSheet';
import { type Credit, CREDIT_SECTIONS } from '../../constants/credits.data';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);

  return (
    <Screen header={<ScreenHeader title={t('settings.licenses.title')} />}>
      <AppText color="textMuted">{t('settings.licenses.message')}</AppText>
      {CREDIT_SECTIONS.map(({ key, credits }) => (
        <Fragment key={key}>
          <SectionHeader title={t(`settings.licenses.sections.${key}`)} />
          <ListCard>
            {credits.map(credit => (
              <ListRow
                key={credit.name}
                title={credit.name}
                subtitle={`${credit.author} · ${credit.license.name}`}
                onPress={() => setOpenCredit(credit)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {openCredit && (
        <CreditSheet credit={openCredit} onClose={() => setOpenCredit(null)} />
      )}
    </Screen>
  );
}
