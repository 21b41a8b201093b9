import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useRefetchGroupsAfterSync } from '../hooks/groups/useRefetchGroupsAfterSync';
import { ChallengeScreen } from '../screens/groups/ChallengeScreen';
import { CreateChallengeScreen } from '../screens/groups/CreateChallengeScreen';
import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen';
import { GroupScreen } from '../screens/groups/GroupScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { JoinGroupScreen } from '../screens/groups/JoinGroupScreen';
import type { GroupsStackParams } from '../types/routes/groups.type';
import { SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<GroupsStackParams>();

export function GroupsNavigator(): ReactNode {
  useRefetchGroupsAfterSync();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="CreateChallenge" component={CreateChallengeScreen} />
      <Stack.Screen name="Challenge" component={ChallengeScreen} />
    </Stack.Navigator>
  );
}
