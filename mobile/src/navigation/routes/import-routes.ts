import { ImportScreen } from '@/screens/import/import-screen';

export const importRoutes = {
  Import: {
    screen: ImportScreen,
    linking: 'import/:kind(customers|parts|service_history|log_entries)',
  },
};
