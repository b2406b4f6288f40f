import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {BookingPeriod} from '../api/generated';
import type {PrivatePhoto} from '../hooks/privatePhotos';
import type {BookingRoutes} from '../screens/booking/routes';

export type TabRoutes = {
  Search: undefined;
  Bookings: {period: BookingPeriod} | undefined;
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
  ChatThread: {clinicId: string};
  PhotoViewer: {photo: PrivatePhoto; label: string};
  Questionnaire: {bookingId: string};
  RecordDetail: {recordId: string};
  ProgressReport: {clinicId: string};
  ArticleDetail: {articleId: string};
  Coupons: undefined;
  FavoriteClinics: undefined;
  NotificationSettings: undefined;
  EditProfile: undefined;
  VerifyEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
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
