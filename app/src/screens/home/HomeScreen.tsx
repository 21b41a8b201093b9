import type { ReactNode } from 'react';
import { HomeHeader } from '../../components/home/HomeHeader';
import { TodayCard } from '../../components/home/TodayCard';
import { UsualFoodsCard } from '../../components/home/UsualFoodsCard';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { TimeZoneNotice } from '../../components/settings/TimeZoneNotice';
import { SyncBanner } from '../../components/states/SyncBanner';
import { WaterCard } from '../../components/water/WaterCard';
import { WeightTrendCard } from '../../components/weight/WeightTrendCard';
import { TodayWorkoutCard } from '../../components/workouts/TodayWorkoutCard';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import type { HomeScreenProps } from '../../types/routes/main.type';

export function HomeScreen({ navigation }: HomeScreenProps<'Home'>): ReactNode {
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen
      hasTabBar
      refreshControl={refreshControl}
      header={
        <HomeHeader
          onOpenSettings={() => navigation.navigate('SettingsStack')}
        />
      }
    >
      <SyncBanner />
      <TimeZoneNotice />
      <TodayCard onOpenInsights={() => navigation.navigate('Insights')} />
      <WaterCard />
      <Row gap={10} align="stretch">
        <WeightTrendCard onPress={() => navigation.navigate('Weight')} />
        <TodayWorkoutCard />
      </Row>
      <UsualFoodsCard />
    </Screen>
  );
}
