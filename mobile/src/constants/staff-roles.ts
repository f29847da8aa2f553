import type { StaffMember } from '@/api/schema.generated';

export const STAFF_ROLE_LABELS: Record<StaffMember['role'], string> = {
  admin: 'Admin',
  advisor: 'Service advisor',
  mechanic: 'Mechanic',
};
