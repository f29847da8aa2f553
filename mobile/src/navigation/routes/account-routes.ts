import { ConfirmPhoneScreen } from '@/screens/account/confirm-phone-screen';
import { EditProfileScreen } from '@/screens/account/edit-profile-screen';
import { NotificationsScreen } from '@/screens/account/notifications-screen';
import { ProfileScreen } from '@/screens/account/profile-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { SignUpScreen } from '@/screens/auth/sign-up-screen';

export const authRoutes = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
  SignUp: { screen: SignUpScreen, linking: 'sign-up' },
};

export const accountRoutes = {
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
  Profile: { screen: ProfileScreen, linking: 'profile' },
  EditProfile: { screen: EditProfileScreen, linking: 'profile/edit' },
  ConfirmPhone: { screen: ConfirmPhoneScreen, linking: 'profile/confirm-phone' },
};
