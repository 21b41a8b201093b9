import { type Macro, MACROS } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { ProgressBar } from '../progress/ProgressBar';

type Props = {
  eaten: Record<Macro, number>;
  targets: Record<`${Macro}G`, number>;
};

export function MacroBars({ eaten, targets }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  return (
    <Row gap={14} align="flex-start">
      {MACROS.map(macro => (
        <Column key={macro} accessible flex={1} gap={3}>
          <AppText variant="caption" color="textMuted">
            {t(`common.nutrients.${macro}`)}
          </AppText>
          <ProgressBar
            progress={eaten[macro] / targets[`${macro}G`]}
            color={`${macro}Graphic`}
          />
          <AppText variant="small" color="textMuted">
            <AppText variant="small" weight="semibold">
              {formatNumber(eaten[macro])}
            </AppText>
            {` / ${formatQuantity('g', targets[`${macro}G`], { decimalCount: 0 })}`}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
