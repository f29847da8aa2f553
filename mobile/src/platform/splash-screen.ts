export { hide as hideSplashScreen } from 'expo-splash-screen';
