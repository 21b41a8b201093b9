import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInStackParams = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: { email: string };
  PrivacyNotice: undefined;
};

export type ConsentStackParams = {
  ConsentRenewal: undefined;
  PrivacyNotice: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
};

export const ONBOARDING_STEPS = [
  'Consent',
  'DisplayName',
  'Sex',
  'BirthDate',
  'Height',
  'StartWeight',
  'ActivityLevel',
  'Goal',
  'WeeklyRate',
  'ProposedTargets',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
export type OnboardingStackParams = Record<
  OnboardingStep | 'PrivacyNotice',
  undefined
>;
export type SignInScreenProps<Name extends keyof SignInStackParams> =
  NativeStackScreenProps<SignInStackParams, Name>;
