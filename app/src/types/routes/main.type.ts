import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Food,
  Ingredient,
  LocalDate,
  Meal,
  QuotaKind,
} from '@sorrel/domain';
import type { GroupsStackParams } from './groups.type';
import type { SettingsStackParams } from './settings.type';
import type { WorkoutFlowParams, WorkoutsStackParams } from './workouts.type';

/** Where new diary entries go. */
export type LogTarget = { date: LocalDate; meal: Meal };

export type HomeStackParams = {
  Home: undefined;
  Weight: { isLoggingWeight?: boolean } | undefined;
  Insights: undefined;
  SettingsStack: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type DiaryStackParams = {
  Diary: { date?: LocalDate } | undefined;
};

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  DiaryTab: NavigatorScreenParams<DiaryStackParams> | undefined;
  WorkoutsTab: NavigatorScreenParams<WorkoutsStackParams> | undefined;
  GroupsTab: NavigatorScreenParams<GroupsStackParams> | undefined;
};

/** The tabs, and the screens that open above any tab. */
export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LogFood: LogTarget & {
    initialAction?: 'search' | 'quickAdd';
    /** Opens Portion for this food, which was found by `origin`. */
    selectedFood?: Food;
    origin?: 'search' | 'barcode';
  };
  /** Edits or corrects `food`; without it, creates one that starts with `name` or `barcode`. */
  CustomFoodEditor: {
    target: LogTarget;
    food?: Food;
    name?: string;
    barcode?: string;
  };
  Recipes: LogTarget;
  RecipeDetail: { recipeId: string; target: LogTarget };
  RecipeEditor: { recipeId?: string; ingredients?: Ingredient[] };
  Barcode: LogTarget;
  PhotoScan: LogTarget;
  Paywall: { exceededQuota?: QuotaKind } | undefined;
  WorkoutFlow: NavigatorScreenParams<WorkoutFlowParams>;
  SyncStatus: undefined;
  PrivacyNotice: undefined;
};

export type MainScreenProps<Name extends keyof MainStackParams> =
  NativeStackScreenProps<MainStackParams, Name>;
export type HomeScreenProps<Name extends keyof HomeStackParams> =
  NativeStackScreenProps<HomeStackParams, Name>;
export type DiaryScreenProps<Name extends keyof DiaryStackParams> =
  NativeStackScreenProps<DiaryStackParams, Name>;
