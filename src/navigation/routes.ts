import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {BookingRoutes} from '../screens/booking/routes';

export type TabRoutes = {
  Search: undefined;
  Bookings: undefined;
  Chat: undefined;
  Records: undefined;
  SelfCare: undefined;
  MyPage: undefined;
};

export type StackRoutes = BookingRoutes & {
  Welcome: undefined;
  SignUp: undefined;
  ResetPassword: {email: string};
  NewPassword: {email: string};
  Home: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

/** Navigates from outside a screen, such as from a notification or a toast. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
