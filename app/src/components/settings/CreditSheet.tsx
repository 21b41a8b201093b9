import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credit } from '../../constants/credits.data';
import { AppText } from '../AppText';
import { ListCard } from '../layout/ListCard';
import { Sheet } from '../overlays/Sheet';
import { LinkRow } from './LinkRow';

type Props = { credit: Credit; onClose: () => void };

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
