import { MACROS, type Nutrients } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';

type Props = {
  nutrients: Nutrients;
  /** Precedes the macros, such as an amount or the energy. */
  prefix?: string;
  variant?: 'caption' | 'small';
};

/** "415 kcal · P 22 C 53 F 12" */
export function MacroLine({
  nutrients,
  prefix,
  variant = 'caption',
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <AppText variant={variant} color="textMuted">
      {prefix ? `${prefix} · ` : ''}
      {MACROS.map((macro, index) => (
        <AppText key={macro} variant={variant} color="textMuted">
          {index > 0 ? '\u2002' : ''}
          <AppText variant={variant} weight="semibold" color={macro}>
            {t(`common.macroInitials.${macro}`)}
          </AppText>
          {`\u00a0${formatNumber(nutrients[macro])}`}
        </AppText>
      ))}
    </AppText>
  );
}
