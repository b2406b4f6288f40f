import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {StatusBar} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useUser} from '../context/AccountContext';
import {NewPasswordScreen} from '../screens/auth/NewPasswordScreen';
import {ResetPasswordScreen} from '../screens/auth/ResetPasswordScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {BookingConfirmScreen} from '../screens/booking/BookingConfirmScreen';
import {BookingResultScreen} from '../screens/booking/BookingResultScreen';
import {SlotPickerScreen} from '../screens/booking/SlotPickerScreen';
import {BookingDetailScreen} from '../screens/bookings/BookingDetailScreen';
import {ClinicDetailScreen} from '../screens/clinic/ClinicDetailScreen';
import {StaffProfileScreen} from '../screens/clinic/StaffProfileScreen';
import {ChatThreadScreen} from '../screens/chat/ChatThreadScreen';
import {PhotoViewerScreen} from '../screens/photo/PhotoViewerScreen';
import {QuestionnaireScreen} from '../screens/questionnaire/QuestionnaireScreen';
import {RecordDetailScreen} from '../screens/records/RecordDetailScreen';
import {ProgressReportScreen} from '../screens/progress/ProgressReportScreen';
import {ArticleDetailScreen} from '../screens/selfCare/ArticleDetailScreen';
import {CouponsScreen} from '../screens/coupons/CouponsScreen';
import {FavoriteClinicsScreen} from '../screens/favorites/FavoriteClinicsScreen';
import {NotificationSettingsScreen} from '../screens/notifications/NotificationSettingsScreen';
import {EditProfileScreen} from '../screens/myPage/EditProfileScreen';
import {VerifyEmailScreen} from '../screens/myPage/VerifyEmailScreen';
import {ChangeEmailScreen} from '../screens/myPage/ChangeEmailScreen';
import {ChangePasswordScreen} from '../screens/myPage/ChangePasswordScreen';
import {PrivacyScreen} from '../screens/myPage/PrivacyScreen';
import {useTheme} from '../theme/useTheme';
import {AccountSync} from './AccountSync';
import {HomeTabs} from './HomeTabs';
import {navigationRef, type StackRoutes} from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // Swiping back from anywhere would compete with the pain slider and the photo viewer.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const {isDark, colors} = useTheme();
  const isSignedIn = useUser() !== null;
  const animation = useReducedMotion() ? 'none' : 'default';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <StatusBar barStyle="light-content" />
      <Stack.Navigator screenOptions={{...SCREEN_OPTIONS, animation}}>
        {/* Signing in removes this group, which returns to the screen under it or to Home. */}
        {!isSignedIn && (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen
              name="ResetPassword"
              component={ResetPasswordScreen}
            />
            <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="ClinicDetail" component={ClinicDetailScreen} />
        <Stack.Screen name="StaffProfile" component={StaffProfileScreen} />
        <Stack.Screen name="SlotPicker" component={SlotPickerScreen} />
        <Stack.Screen name="BookingConfirm" component={BookingConfirmScreen} />
        <Stack.Screen name="BookingResult" component={BookingResultScreen} />
        <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
        <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen name="ProgressReport" component={ProgressReportScreen} />
        <Stack.Screen name="ArticleDetail" component={ArticleDetailScreen} />
        <Stack.Screen name="Coupons" component={CouponsScreen} />
        <Stack.Screen
          name="FavoriteClinics"
          component={FavoriteClinicsScreen}
        />
        <Stack.Screen
          name="NotificationSettings"
          component={NotificationSettingsScreen}
        />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
      {isSignedIn && <AccountSync />}
    </NavigationContainer>
  );
}
