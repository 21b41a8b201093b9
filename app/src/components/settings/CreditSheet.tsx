import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credit } from '../../constants/credits.data';
import { useOpenUrl } from '../../hooks/settings/useOpenUrl';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ListCard } from '../layout/ListCard';
import { Sheet } from '../overlays/Sheet';
import { SettingsRow } from './SettingsRow';

type Props = { credit: Credit; onClose: () => void };
type LinkRowProps = { icon: IconName; title: string; url: string };

function LinkRow({ url, ...rowProps }: LinkRowProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <SettingsRow
      {...rowProps}
      value={<Icon name="open-in-new" size={18} color="textMuted" />}
      hasChevron={false}
      onPress={() => openUrl(url)}
    />
  );
}

export function CreditSheet({
  credit: { name, url, license, notice },
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={name} onClose={onClose}>
      <AppText variant="small">{notice}</AppText>
      <ListCard>
        {url !== undefined && (
          <LinkRow
            icon="web"
            title={t('settings.licenses.website')}
            url={url}
          />
        )}
        <LinkRow icon="scale-balance" title={license.name} url={license.url} />
      </ListCard>
      {license.text !== undefined && (
        <AppText variant="caption" color="textMuted">
          {license.text}
        </AppText>
      )}
    </Sheet>
  );
}
