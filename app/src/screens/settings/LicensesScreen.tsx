import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { CREDIT_SECTIONS } from '../../constants/credits.data';
import { useDependencies } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const showToast = useToast();

  function openWebsite(url: string): void {
    links
      .openUrl(url)
      .catch(() => showToast({ message: t('settings.licenses.noBrowser') }));
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.licenses.title')} />}>
      <AppText color="textMuted">{t('settings.licenses.message')}</AppText>
      {CREDIT_SECTIONS.map(({ key, credits }) => (
        <Fragment key={key}>
          <SectionHeader title={t(`settings.licenses.sections.${key}`)} />
          <ListCard>
            {credits.map(({ name, author, license, url }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={`${author} · ${license}`}
                value={<Icon name="open-in-new" size={18} color="textMuted" />}
                hasChevron={false}
                onPress={() => openWebsite(url)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
