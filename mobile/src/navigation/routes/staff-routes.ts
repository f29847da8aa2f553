import { InviteStaffScreen } from '@/screens/garage/staff/invite-staff-screen';
import { StaffMemberScreen } from '@/screens/garage/staff/staff-member-screen';
import { StaffScreen } from '@/screens/garage/staff/staff-screen';
import { useHasAdminSession } from '../route-conditions';

export const staffRoutes = {
  Staff: { if: useHasAdminSession, screen: StaffScreen, linking: 'staff' },
  InviteStaff: { if: useHasAdminSession, screen: InviteStaffScreen, linking: 'staff/invite' },
  StaffMember: { if: useHasAdminSession, screen: StaffMemberScreen, linking: 'staff/:staffId' },
};
