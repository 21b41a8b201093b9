import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfidenceBadge } from '../food/ConfidenceBadge';
import { ListRow } from '../layout/ListRow';

export function ConfidenceRow({
  confidence,
}: {
  confidence: number;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t('portion.confidence')}
      value={<ConfidenceBadge confidence={confidence} />}
    />
  );
}
