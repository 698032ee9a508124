import type { Profile } from '@downwind/routing/route';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** What the user asked for that needs the device's position. */
export type LocationIntent =
  | { type: 'share' }
  | { type: 'navigate'; shareId: string; profile: Profile }
  | { type: 'showPosition' };

export type RootStackParamList = {
  Home: undefined;
  Permission: { intent: LocationIntent };
  BackgroundPermission: { purpose: 'share' | 'navigate' };
  Share: undefined;
  PilotView: undefined;
  FlightSummary: undefined;
  PasteLink: undefined;
  OpenLink: { text: string };
  BalloonMap: { shareId: string };
  Navigation: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
