import { ChangeEmailScreen } from '@/screens/account/change-email-screen';
import { ChangePasswordScreen } from '@/screens/account/change-password-screen';
import { ConfirmPhoneScreen } from '@/screens/account/confirm-phone-screen';
import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';
import { EditProfileScreen } from '@/screens/account/edit-profile-screen';
import { NotificationsScreen } from '@/screens/account/notifications-screen';
import { ProfileScreen } from '@/screens/account/profile-screen';
import { ForgotPasswordScreen } from '@/screens/auth/forgot-password-screen';
import { ResetPasswordScreen } from '@/screens/auth/reset-password-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { SignUpScreen } from '@/screens/auth/sign-up-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';
import { GarageSetupScreen } from '@/screens/garage/setup/garage-setup-screen';
import { useIsFirstRun, useIsOwnerWithoutGarage } from '../route-conditions';

export const authRoutes = {
  Welcome: { if: useIsFirstRun, screen: WelcomeScreen, linking: 'welcome' },
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
  SignUp: { screen: SignUpScreen, linking: 'sign-up' },
  ForgotPassword: { screen: ForgotPasswordScreen, linking: 'forgot-password' },
  ResetPassword: { screen: ResetPasswordScreen, linking: 'reset-password/:email' },
};

export const accountRoutes = {
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
  Profile: { screen: ProfileScreen, linking: 'profile' },
  EditProfile: { screen: EditProfileScreen, linking: 'profile/edit' },
  ConfirmPhone: { screen: ConfirmPhoneScreen, linking: 'profile/confirm-phone' },
  ChangeEmail: { screen: ChangeEmailScreen, linking: 'profile/email' },
  NewGarage: {
    if: useIsOwnerWithoutGarage,
    screen: GarageSetupScreen,
    linking: 'profile/new-garage',
  },
  ChangePassword: { screen: ChangePasswordScreen, linking: 'profile/password' },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'profile/delete' },
};
