// A phone has the whole bundle, so only the web variant loads the navigator on demand.
export { RootNavigator as AppNavigator } from './root-navigator';
