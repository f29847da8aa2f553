import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { parsePhone } from '../../common/phone.js';
import { getUser, updateUser } from './users.repository.js';
import type { ProfileUpdate, User } from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(private readonly database: Database) {}

  getProfile(userId: string): Promise<User> {
    return getUser(this.database, userId);
  }

  updateProfile(userId: string, update: ProfileUpdate): Promise<User> {
    return this.database.runTransaction({ userId }, async (client) => {
      const phone = update.phone && parsePhone(update.phone, 'phone');
      await updateUser(client, userId, { ...update, phone });
      await publishChange(client, 'profile', userId, [userId]);
      const user = await getUser(client, userId);
      if (user.staff) {
        await publishChange(client, 'staff', user.staff.id, [user.staff.garageId]);
      }
      return user;
    });
  }
}
