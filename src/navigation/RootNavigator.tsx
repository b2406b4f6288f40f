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
import {useTheme} from '../theme/useTheme';
import {HomeTabs} from './HomeTabs';
import {navigationRef, type StackRoutes} from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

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
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}
