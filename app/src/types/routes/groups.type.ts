import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type GroupsStackParams = {
  Groups: undefined;
  CreateGroup: undefined;
  JoinGroup: undefined;
  Group: { groupId: string };
  CreateChallenge: { groupId: string };
  Challenge: { groupId: string; challengeId: string };
};

export type GroupsScreenProps<Name extends keyof GroupsStackParams> =
  NativeStackScreenProps<GroupsStackParams, Name>;
