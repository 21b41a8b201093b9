import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';

type Props = {
  figures: { label: string; value: string }[];
  variant?: 'label' | 'section';
};

export function Figures({ figures, variant = 'label' }: Props): ReactNode {
  return (
    <Row justify="space-around" isWrapping>
      {figures.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          align="center"
        >
          <AppText variant={variant}>{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
