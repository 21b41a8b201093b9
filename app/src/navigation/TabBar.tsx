import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { LocalDate } from '@sorrel/domain';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import {
  LOG_BUTTON_SIZE,
  LogFoodButton,
} from '../components/logFood/LogFoodButton';
import { Touchable } from '../components/Touchable';
import { RunningWorkoutBar } from '../components/workouts/RunningWorkoutBar';
import { useTheme } from '../context/ThemeContext';
import type { DiaryStackParams } from '../types/routes/main.type';

const TABS = [
  { name: 'HomeTab', firstScreen: 'Home', icon: 'home-variant' },
  { name: 'DiaryTab', firstScreen: 'Diary', icon: 'book-open-page-variant' },
  { name: 'WorkoutsTab', firstScreen: 'Workouts', icon: 'dumbbell' },
  { name: 'GroupsTab', firstScreen: 'Groups', icon: 'account-group' },
] as const;

const BAR_HEIGHT = 62;
const BUTTON_OVERHANG = 16;

/** The day that the diary shows, while its tab is selected and that day is not today. */
function getDiaryDate({
  routes,
  index,
}: BottomTabBarProps['state']): LocalDate | undefined {
  const params: DiaryStackParams['Diary'] = routes[index]?.state?.routes.find(
    route => route.name === 'Diary',
  )?.params;
  return params?.date;
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectedRoute = state.routes[state.index];
  const focusedScreen =
    selectedRoute && getFocusedRouteNameFromRoute(selectedRoute);

  if (focusedScreen && !TABS.some(tab => tab.firstScreen === focusedScreen)) {
    return null;
  }

  const tabs = TABS.map(({ name, firstScreen, icon }) => {
    const isSelected = name === selectedRoute?.name;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={icon} size={25} color={color} />
        <AppText
          variant="caption"
          weight={isSelected ? 'bold' : 'semibold'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(`home.tabs.${firstScreen}`)}
        </AppText>
      </Touchable>
    );
  });

  // The container includes the raised button's overhang, so that all of the button receives touches.
  return (
    <View
      onLayout={event =>
        reportHeight?.(event.nativeEvent.layout.height - BUTTON_OVERHANG)
      }
      style={styles.container}
    >
      <RunningWorkoutBar />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {tabs.slice(0, 2)}
        <View style={styles.buttonGap} />
        {tabs.slice(2)}
      </View>
      <View
        style={[
          styles.button,
          {
            bottom:
              insets.bottom + BAR_HEIGHT + BUTTON_OVERHANG - LOG_BUTTON_SIZE,
          },
        ]}
      >
        <LogFoodButton date={getDiaryDate(state)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  buttonGap: { width: LOG_BUTTON_SIZE + 4 },
  button: { position: 'absolute', alignSelf: 'center' },
});
