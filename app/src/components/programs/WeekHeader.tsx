import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../layout/SectionHeader';

type Props = {
  title: string;
  week: number;
  weekCount: number;
  onSelectWeek: (week: number) => void;
  children?: ReactNode;
};

export function WeekHeader({
  title,
  week,
  weekCount,
  onSelectWeek,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionHeader title={title}>
      {children}
      <IconButton
        icon="chevron-left"
        size={38}
        label={t('programs.previousWeek')}
        isDisabled={week === 1}
        onPress={() => onSelectWeek(week - 1)}
      />
      <IconButton
        icon="chevron-right"
        size={38}
        label={t('programs.nextWeek')}
        isDisabled={week === weekCount}
        onPress={() => onSelectWeek(week + 1)}
      />
    </SectionHeader>
  );
}
