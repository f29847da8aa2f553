import { ChecklistScreen } from '@/screens/garage/inspection/checklist-screen';
import { useHasAdminSession } from '../route-conditions';

export const inspectionRoutes = {
  Checklist: { if: useHasAdminSession, screen: ChecklistScreen, linking: 'settings/checklist' },
};
