import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the screen's `title` option, from which the web build derives the document title. */
export function usePageTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
