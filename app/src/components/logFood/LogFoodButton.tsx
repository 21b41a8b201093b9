import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { useCurrentLogTarget } from '../../hooks/useClock';
import { Icon } from '../Icon';
import { MenuSheet } from '../overlays/MenuSheet';
import { Touchable } from '../Touchable';

export const LOG_BUTTON_SIZE = 62;

/** The tab bar's raised +. A long press offers the shortcuts that Log food also has. */
export function LogFoodButton({ date }: { date?: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { date: today, meal } = useCurrentLogTarget();
  const target = { date: date ?? today, meal };
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('logFood.title')}
        onPress={() => navigation.navigate('LogFood', target)}
        onLongPress={() => setIsMenuOpen(true)}
        style={[
          styles.button,
          { backgroundColor: colors.primary, borderColor: colors.surface },
        ]}
      >
        <Icon name="plus" size={30} color="onPrimary" />
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={t('logFood.title')}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              label: t('logFood.methods.photo'),
              icon: 'camera-outline',
              onPress: () => navigation.navigate('PhotoScan', target),
            },
            {
              label: t('logFood.methods.barcode'),
              icon: 'barcode-scan',
              onPress: () => navigation.navigate('Barcode', target),
            },
            {
              label: t('logFood.methods.quickAdd'),
              icon: 'flash-outline',
              onPress: () =>
                navigation.navigate('LogFood', {
                  ...target,
                  initialAction: 'quickAdd',
                }),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LOG_BUTTON_SIZE,
    height: LOG_BUTTON_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 6px 14px rgba(4, 120, 87, 0.28)',
  },
});
