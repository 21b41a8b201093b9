import {
  type NavigationProp,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { type AppRuntime, useAppRuntime } from '../../context/AppContext';
import { useProfile } from '../../context/ProfileContext';
import { type DeepLink, parseDeepLinkUrl } from '../../helpers/deepLink.helper';
import type {
  LogTarget,
  MainStackParams,
  TabParams,
} from '../../types/routes/main.type';
import { getLogTarget } from '../useClock';

// Android keeps reporting the launch URL, which must not open again after the next sign-in.
const runtimesWithReadLaunchUrl = new WeakSet<AppRuntime>();

async function readLaunchUrlOnce(runtime: AppRuntime): Promise<string | null> {
  if (runtimesWithReadLaunchUrl.has(runtime)) {
    return null;
  }
  runtimesWithReadLaunchUrl.add(runtime);
  const { links, notifications } = runtime.dependencies;
  return (await notifications.getInitialUrl()) ?? links.getInitialUrl();
}

function navigateToLink(
  navigation: Pick<NavigationProp<MainStackParams>, 'navigate'>,
  link: DeepLink,
  target: LogTarget,
): void {
  // `pop` returns to a screen that is already open; an edited form above it asks first.
  const options = { pop: true };
  const openTab = (params: NavigatorScreenParams<TabParams>): void =>
    navigation.navigate('Tabs', params, options);

  switch (link) {
    case 'home':
      return openTab({
        screen: 'HomeTab',
        params: { screen: 'Home', ...options },
      });
    case 'workouts':
      return openTab({
        screen: 'WorkoutsTab',
        params: {
          screen: 'Workouts',
          params: { section: 'planned' },
          ...options,
        },
      });
    case 'weight':
      return openTab({
        screen: 'HomeTab',
        params: {
          screen: 'Weight',
          params: { isLoggingWeight: true },
          initial: false,
          ...options,
        },
      });
    case 'photo':
      return navigation.navigate('PhotoScan', target, options);
    case 'barcode':
      return navigation.navigate('Barcode', target, options);
    default:
      return navigation.navigate('LogFood', { ...target, meal: link }, options);
  }
}

/** Opens the screen that a launcher shortcut or a tapped notification names. */
export function useDeepLinks(): void {
  const navigation = useNavigation();
  const runtime = useAppRuntime();
  const { timeZone } = useProfile();

  const openUrl = useEffectEvent((url: string | null) => {
    const link = url && parseDeepLinkUrl(url);
    if (link) {
      // Read the clock now: a link arrives before the resume that updates `useCurrentLogTarget`.
      const nowMs = runtime.dependencies.clock.getNowMs();
      navigateToLink(navigation, link, getLogTarget(nowMs, timeZone));
    }
  });

  useEffect(() => {
    const { links, notifications } = runtime.dependencies;
    void readLaunchUrlOnce(runtime).then(url => openUrl(url));
    const subscriptions = [links, notifications].map(source =>
      source.subscribeToUrls(url => openUrl(url)),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [runtime]);
}
