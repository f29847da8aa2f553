import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns';
import { AuthService } from '../../accounts/auth/auth.service.js';
import {
  deleteUser,
  listUsersDeletedBefore,
  markUserDeleted,
} from '../../accounts/users/deleted-users.repository.js';
import { getUser } from '../../accounts/users/users.repository.js';
import { BookingCancellationService } from '../../bookings/booking-cancellation.service.js';
import { SYSTEM_ACTOR } from '../../common/access/actor.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { deleteCallerKeys } from '../../common/idempotency/idempotency.repository.js';
import { deleteUserEvents } from '../../common/live-events/live-events.repository.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { anonymizeReviews } from '../../customer-portal/reviews/reviews.repository.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import { lockMemberships, lockStaffMembers } from '../../garages/staff/staff.repository.js';
import { MembershipService } from '../memberships/membership.service.js';

/** Equals the grace period of uploads, so the media cleanup after the purge deletes every receipt. */
const PURGE_DELAY_HOURS = 24;

@Injectable()
export class AccountDeletionService implements OnModuleInit {
  constructor(
    private readonly authService: AuthService,
    private readonly bookingCancellationService: BookingCancellationService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly linkingService: LinkingService,
    private readonly membershipService: MembershipService,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('purge_deleted_accounts', '10 3 * * *', () =>
      this.purgeAccounts(),
    );
  }

  async deleteAccount(userId: string, password: string): Promise<void> {
    await this.authService.requirePassword(userId, password, 'password');
    const actor = (await getUser(this.database, userId)).staff ?? { userId };
    await this.database.runBulkTransaction(actor, async (client) => {
      const { staff } = await getUser(client, userId);
      if (staff) {
        await lockMemberships(client, staff.garageId);
        await lockStaffMembers(client, staff.garageId);
      }
      await this.bookingCancellationService.cancelOwnerBookings(client, userId);
      await markUserDeleted(client, userId, this.clock.getCurrentTime());
      await anonymizeReviews(client, userId);
      await this.linkingService.unlinkAccount(client, userId);
      if (staff) {
        // Updates jobs, which follow locations and customers in the lock order.
        await this.membershipService.removeMember(client, staff.garageId, staff.id);
      }
      await this.authService.endSessions(client, userId);
    });
  }

  private async purgeAccounts(): Promise<void> {
    const cutoff = subHours(this.clock.getCurrentTime(), PURGE_DELAY_HOURS);
    for (const { id } of await listUsersDeletedBefore(this.database, cutoff)) {
      await this.database.runBulkTransaction(SYSTEM_ACTOR, async (client) => {
        await deleteCallerKeys(client, id);
        await deleteUserEvents(client, id);
        await deleteUser(client, id);
      });
    }
  }
}
