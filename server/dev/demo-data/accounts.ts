import { AuthService } from '../../src/accounts/auth/auth.service.js';
import { getUser, markPhoneConfirmed } from '../../src/accounts/users/users.repository.js';
import type { User } from '../../src/accounts/users/users.schemas.js';
import type { Staff } from '../../src/common/access/session.js';
import { Database } from '../../src/common/database/database.js';
import { requireFound } from '../../src/common/errors/api-error.js';
import type { DevApp } from '../create-dev-app.js';

export type DemoAccount = Pick<User, 'name' | 'email' | 'phone'>;

export const DEMO_PASSWORD = 'baylight-demo';

export const DEMO_ACCOUNTS = {
  owner: { name: 'Alex Morgan', email: 'owner@baylight.test', phone: '+14165550100' },
  admin: { name: 'Amira Malik', email: 'admin@baylight.test', phone: '+14165550101' },
  advisor: { name: 'Jo Tremblay', email: 'advisor@baylight.test', phone: '+14165550102' },
  mechanic: { name: 'Sam Okafor', email: 'mechanic@baylight.test', phone: '+14165550103' },
  secondMechanic: { name: 'Dev Patel', email: 'mechanic2@baylight.test', phone: '+14165550104' },
} satisfies Record<string, DemoAccount>;

/** Returns the ID of a new user whose phone is confirmed. */
export async function createAccount(
  { app }: DevApp,
  account: DemoAccount,
  role: User['role'],
): Promise<string> {
  const input = { ...account, role, password: DEMO_PASSWORD };
  const { user } = await app.get(AuthService).signUp(input, 'demo-data');
  await markPhoneConfirmed(app.get(Database), user.id, user.phone);
  return user.id;
}

export async function getStaff({ app }: DevApp, userId: string): Promise<Staff> {
  const { staff } = await getUser(app.get(Database), userId);
  return requireFound(staff ?? undefined, 'staff member', { userId });
}
