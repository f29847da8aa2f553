import type { SignUpInput } from '@/api/schema.generated';
import { useServerSettings } from '@/api/server-settings';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';

interface RoleOption {
  role: SignUpInput['role'];
  icon: SolidIconName;
  color: string;
  title: string;
  description: string;
}

const OWNER_OPTION: RoleOption = {
  role: 'owner',
  icon: 'car',
  color: colors.accent,
  title: 'I own a vehicle',
  description: 'Book, approve and follow repairs',
};

const GARAGE_OPTION: RoleOption = {
  role: 'garage',
  icon: 'warehouse',
  color: colors.cyan,
  title: 'I run or work at a garage',
  description: 'Job cards, parts and invoices',
};

const INVITED_STAFF_OPTION: RoleOption = {
  ...GARAGE_OPTION,
  title: 'I work at a garage',
  description: 'By invite only. New garages can’t sign up at the moment.',
};

export function useRoleOptions(): RoleOption[] {
  const { isGarageSignUpOpen } = useServerSettings();
  return [OWNER_OPTION, isGarageSignUpOpen ? GARAGE_OPTION : INVITED_STAFF_OPTION];
}
