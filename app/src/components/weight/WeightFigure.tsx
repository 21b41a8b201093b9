import type { ReactNode } from 'react';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';
import { Row } from '../layout/Stack';

type Props = { kg: number; variant: 'display' | 'heading' };

export function WeightFigure({ kg, variant }: Props): ReactNode {
  const { formatValue, getDisplay } = useFormat();
  return (
    <Row gap={4} align="baseline">
      <AppText variant={variant}>
        {formatValue('weight', kg, { hasTrailingZeros: true })}
      </AppText>
      <AppText color="textMuted">{getDisplay('weight').unitLabel}</AppText>
    </Row>
  );
}
