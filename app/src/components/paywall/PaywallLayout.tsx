import { type ReactNode } from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Polygon } from 'react-native-svg';
import { darkCardColors } from '../../constants/colors';
import { GAP, PAGE_PADDING } from '../../constants/layout';
import { DarkCardTheme, useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Column } from '../layout/Stack';
import { Logo } from '../Logo';

type Props = {
  title: string;
  message: string;
  headerAction: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

const SMALL_WINDOW_HEIGHT = 720;

function Hero({ title, message }: Pick<Props, 'title' | 'message'>): ReactNode {
  const hasLogo = useWindowDimensions().height >= SMALL_WINDOW_HEIGHT;
  return (
    <>
      <DarkCardTheme>
        <Column
          align="center"
          justify="center"
          gap={6}
          style={[styles.slate, styles.hero]}
        >
          {hasLogo && <Logo size={68} color={darkCardColors.primary} />}
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="textMuted" align="center" style={styles.message}>
            {message}
          </AppText>
        </Column>
      </DarkCardTheme>
      <Svg
        aria-hidden
        width="100%"
        height={32}
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
        style={styles.diagonal}
      >
        <Polygon points="0,0 1,0 1,1" fill={darkCardColors.background} />
      </Svg>
    </>
  );
}

/** A slate header with a diagonal edge, scrolling content, and a footer that is always visible. */
export function PaywallLayout({
  title,
  message,
  headerAction,
  footer,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Column
      flex={1}
      style={{
        backgroundColor: colors.background,
        paddingBottom: insets.bottom,
      }}
    >
      <StatusBar barStyle="light-content" />
      <DarkCardTheme>
        <View style={[styles.slate, { paddingTop: insets.top }]}>
          <ScreenHeader leading="close">
            <Column flex={1} align="flex-end">
              {headerAction}
            </Column>
          </ScreenHeader>
        </View>
      </DarkCardTheme>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Hero title={title} message={message} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  slate: { backgroundColor: darkCardColors.background },
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingHorizontal: PAGE_PADDING, paddingBottom: GAP },
  message: { maxWidth: 280 },
  diagonal: { marginTop: -1 },
  content: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: GAP,
    paddingBottom: 4,
  },
  footer: {
    gap: GAP,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 8,
    paddingBottom: GAP,
  },
});
