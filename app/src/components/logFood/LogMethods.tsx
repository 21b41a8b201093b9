import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { DarkCardTheme, useTheme } from '../../context/ThemeContext';
import type { LogTarget } from '../../types/routes/main.type';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/Stack';
import { Touchable } from '../Touchable';

type Props = { target: LogTarget; onQuickAdd: () => void };

type MethodButtonProps = {
  label: string;
  icon: IconName;
  backgroundColor?: ColorName;
  onPress: () => void;
};

function MethodButton({
  label,
  icon,
  backgroundColor = 'surface',
  onPress,
}: MethodButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: colors[backgroundColor],
          borderColor: colors.border,
        },
      ]}
    >
      <Icon name={icon} size={27} color="primary" />
      <AppText
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function LogMethods({ target, onQuickAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <DarkCardTheme>
        <MethodButton
          label={t('logFood.methods.photo')}
          icon="camera-outline"
          backgroundColor="darkCard"
          onPress={() => navigation.navigate('PhotoScan', target)}
        />
      </DarkCardTheme>
      <MethodButton
        label={t('logFood.methods.barcode')}
        icon="barcode-scan"
        onPress={() => navigation.navigate('Barcode', target)}
      />
      <MethodButton
        label={t('logFood.methods.recipes')}
        icon="chef-hat"
        onPress={() => navigation.navigate('Recipes', target)}
      />
      <MethodButton
        label={t('logFood.methods.quickAdd')}
        icon="flash-outline"
        onPress={onQuickAdd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 11,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
});
