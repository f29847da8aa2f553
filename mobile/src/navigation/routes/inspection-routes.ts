import { ChecklistScreen } from '@/screens/garage/inspection/checklist-screen';
import { useHasAdminSession } from '../use-has-admin-session';

export const inspectionRoutes = {
  Checklist: { if: useHasAdminSession, screen: ChecklistScreen, linking: 'settings/checklist' },
};
