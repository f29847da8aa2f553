import { colors } from '@/constants/theme';

export const ROLE_OPTIONS = [
  {
    role: 'owner',
    icon: 'car',
    color: colors.accent,
    title: 'I own a vehicle',
    description: 'Book, approve and follow repairs',
  },
  {
    role: 'garage',
    icon: 'warehouse',
    color: colors.cyan,
    title: 'I run or work at a garage',
    description: 'Job cards, parts and invoices',
  },
] as const;
