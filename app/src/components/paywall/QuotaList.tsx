import { FREE_QUOTA_LIMITS, type QuotaKind } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureName } from '../../assets/pictures.data';
import { useAccount } from '../../hooks/useAccount';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';

const QUOTAS: { kind: QuotaKind; picture: PictureName }[] = [
  { kind: 'photoScans', picture: 'camera' },
  { kind: 'coachSessions', picture: 'sparkles' },
];

export function QuotaList(): ReactNode {
  const { t } = useTranslation();
  const remainingQuotas = useAccount().data?.remainingQuotas;
  if (!remainingQuotas) {
    return null;
  }

  return (
    <ListCard>
      {QUOTAS.map(({ kind, picture }) => {
        const count = remainingQuotas[kind];
        return (
          <ListRow
            key={kind}
            leading={<Tile picture={picture} />}
            title={t(`paywall.features.${kind}`)}
            subtitle={
              count === null
                ? t('paywall.features.unlimited')
                : t(`paywall.subscription.${kind}Left`, {
                    count,
                    limit: FREE_QUOTA_LIMITS[kind],
                  })
            }
          />
        );
      })}
    </ListCard>
  );
}
