import { SearchScreen } from '@/screens/garage/search/search-screen';

export const searchRoutes = {
  Search: { screen: SearchScreen, linking: 'search' },
};
