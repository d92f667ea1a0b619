import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type RootParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** The props of the stack screen `Name`. */
export interface ScreenProps<Name extends keyof RootParams> {
  route: { params: RootParams[Name] };
}

/** Returns the root stack's navigation, typed by routes/paramLists.ts without importing it. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}
