import { StackActions, useNavigation } from '@react-navigation/native';

/** Uses `push`, so that opening another location keeps the current Garage detail in the stack. */
export function useOpenGarage(): (locationId: string) => void {
  const navigation = useNavigation();
  return (locationId) => navigation.dispatch(StackActions.push('GarageDetail', { locationId }));
}
