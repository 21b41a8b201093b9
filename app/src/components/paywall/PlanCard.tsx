import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { formatMonthlyPrice } from '../../helpers/planPrice.helper';
import type { OfferPlan } from '../../types/billing.type';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../layout/Stack';
import { Touchable } from '../Touchable';

type Props = {
  plan: OfferPlan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
};

export function PlanCard({
  plan,
  savingPercent,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { locale } = useFormat();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.option}
    >
      <Card
        style={[
          styles.card,
          isSelected && {
            backgroundColor: colors.primaryContainer,
            borderColor: colors.primary,
          },
        ]}
      >
        <Row isWrapping gap={0} justify="space-between">
          <AppText variant="small" color="textMuted">
            {t(`paywall.plans.${plan.basePlanId}.name`)}
          </AppText>
          {savingPercent > 0 && (
            <AppText variant="small" weight="semibold" color="primary">
              {t('paywall.plans.saving', { percent: savingPercent })}
            </AppText>
          )}
        </Row>
        <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {plan.formattedPrice}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(`paywall.plans.${plan.basePlanId}.detail`, {
            monthlyPrice: formatMonthlyPrice(plan, locale),
          })}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
  card: { flexGrow: 1, paddingVertical: 12 },
});
