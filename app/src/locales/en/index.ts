import { PRIVACY_NOTICE } from '@sorrel/domain';
import account from './account.json';
import barcode from './barcode.json';
import coach from './coach.json';
import common from './common.json';
import customFoods from './customFoods.json';
import diary from './diary.json';
import exercises from './exercises.json';
import groups from './groups.json';
import healthConnect from './healthConnect.json';
import home from './home.json';
import insights from './insights.json';
import logFood from './logFood.json';
import onboarding from './onboarding.json';
import passkeys from './passkeys.json';
import paywall from './paywall.json';
import photoScan from './photoScan.json';
import portion from './portion.json';
import profile from './profile.json';
import programs from './programs.json';
import recipes from './recipes.json';
import reminders from './reminders.json';
import settings from './settings.json';
import signIn from './signIn.json';
import sync from './sync.json';
import water from './water.json';
import weight from './weight.json';
import workouts from './workouts.json';

export const en = {
  account,
  barcode,
  coach,
  common,
  customFoods,
  diary,
  exercises,
  groups,
  healthConnect,
  home,
  insights,
  logFood,
  onboarding,
  passkeys,
  paywall,
  photoScan,
  portion,
  profile,
  programs,
  recipes,
  reminders,
  settings,
  signIn,
  sync,
  water,
  weight,
  workouts,
  privacyNotice: PRIVACY_NOTICE,
};
