export { GestureHandlerRootView as GestureRootView } from 'react-native-gesture-handler';
export * from './gesture-chunk';
