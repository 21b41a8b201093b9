import { getConfidenceLevel } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

type Props = {
  confidence: number;
  /** Also says that the entry came from a photo. */
  hasOrigin?: boolean;
};

const LEVEL_TONES = {
  high: 'primary',
  medium: 'info',
  low: 'warning',
} as const;

export function ConfidenceBadge({ confidence, hasOrigin }: Props): ReactNode {
  const { t } = useTranslation();
  const level = getConfidenceLevel(confidence);
  const label = t(`diary.confidence.${level}`);
  return (
    <Badge
      label={hasOrigin ? t('diary.photoOrigin', { confidence: label }) : label}
      tone={LEVEL_TONES[level]}
    />
  );
}
