import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import type { PictureName } from '../../assets/pictures.data';
import { lightColors } from '../../constants/colors';
import { FLOATING_SHADOW, RADII } from '../../constants/layout';
import { AppText } from '../AppText';
import { Row } from '../layout/Stack';
import { Logo } from '../Logo';
import { Picture } from '../Picture';

type CalloutProps = {
  picture: PictureName;
  label: string;
  style: StyleProp<ViewStyle>;
};

const SCENE_WIDTH = 356;
const SCENE_HEIGHT = 320;

function Callout({ picture, label, style }: CalloutProps): ReactNode {
  return (
    <Row gap={6} style={[styles.callout, style]}>
      <Picture name={picture} size={18} />
      <AppText
        variant="small"
        weight="semibold"
        allowFontScaling={false}
        style={styles.calloutText}
      >
        {label}
      </AppText>
    </Row>
  );
}

function PlateScene({ scale }: { scale: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.scene, { transform: [{ scale }] }]}>
      <Svg width={240} height={240} style={styles.ring}>
        <Circle
          cx={120}
          cy={120}
          r={114}
          fill="none"
          stroke={lightColors.surface}
          strokeOpacity={0.2}
          strokeWidth={12}
        />
        <Path
          d="M120 6A114 114 0 1 1 8 141"
          fill="none"
          stroke="#bbf7d0"
          strokeWidth={12}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.plate}>
        <Picture name="salad" size={130} />
      </View>
      <View style={styles.avocado}>
        <Picture name="avocado" size={62} />
      </View>
      <View style={styles.strawberry}>
        <Picture name="strawberry" size={48} />
      </View>
      <View style={styles.shoe}>
        <Picture name="shoe" size={60} />
      </View>
      <Callout
        picture="fire"
        label={t('signIn.welcome.energyCallout')}
        style={styles.energyCallout}
      />
      <Callout
        picture="biceps"
        label={t('signIn.welcome.proteinCallout')}
        style={styles.proteinCallout}
      />
    </View>
  );
}

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [scale, setScale] = useState(0);

  return (
    <View style={[styles.hero, { paddingTop: insets.top + 28 }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id="welcome" x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor="#065f46" />
              <Stop offset="0.5" stopColor="#1d8552" />
              <Stop offset="1" stopColor={lightColors.brand} />
            </LinearGradient>
          </Defs>
          <Path d="M0 0H100V100L0 89Z" fill="url(#welcome)" />
        </Svg>
      </View>
      <Row gap={10} justify="center">
        <Logo size={40} color={lightColors.surface} />
        <AppText role="heading" variant="display" style={styles.appName}>
          {t('common.appName')}
        </AppText>
      </Row>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setScale(
            Math.min(
              1.05,
              layout.width / SCENE_WIDTH,
              layout.height / SCENE_HEIGHT,
            ),
          )
        }
        style={styles.sceneArea}
      >
        {scale > 0 && <PlateScene scale={scale} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, minHeight: 270 },
  appName: { color: lightColors.surface },
  sceneArea: {
    flex: 1,
    marginHorizontal: 12,
    marginBottom: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scene: { position: 'absolute', width: SCENE_WIDTH, height: SCENE_HEIGHT },
  ring: { position: 'absolute', left: 58, top: 14 },
  plate: {
    position: 'absolute',
    left: 84,
    top: 40,
    padding: 29,
    borderRadius: RADII.pill,
    backgroundColor: lightColors.background,
    boxShadow: FLOATING_SHADOW,
  },
  avocado: {
    position: 'absolute',
    left: 8,
    top: 2,
    transform: [{ rotate: '-10deg' }],
  },
  strawberry: { position: 'absolute', right: 6, top: 196 },
  shoe: { position: 'absolute', left: 164, bottom: 0 },
  callout: {
    position: 'absolute',
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    backgroundColor: lightColors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  calloutText: { color: lightColors.text },
  energyCallout: { right: 0, top: 24 },
  proteinCallout: { left: 0, top: 200 },
});
