import { Injectable } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { findOwnVehicle } from '../vehicles/vehicles.repository.js';
import { lockVehicleHistory } from './due-check.repository.js';
import { DueCheckService } from './due-check.service.js';
import { createSchedule } from './reminder-rules.js';
import {
  findOwnReminder,
  listOwnReminders,
  type ReminderRow,
  resolveReminder,
  updateReminder,
  upsertReminder,
} from './reminders.repository.js';
import type {
  Reminder,
  ReminderInput,
  ReminderQuery,
  ReminderUpdate,
} from './reminders.schemas.js';

@Injectable()
export class RemindersService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly dueCheckService: DueCheckService,
  ) {}

  async listReminders(userId: string, query: ReminderQuery): Promise<Page<Reminder>> {
    const now = this.clock.getCurrentTime();
    const reminders = await listOwnReminders(this.database, userId, now, query);
    return createPage(reminders, query.limit, (reminder) => reminder.sortKey);
  }

  createReminder(actor: UserActor, input: ReminderInput): Promise<Reminder> {
    const { userId } = actor;
    return this.database.runTransaction(actor, async (client) => {
      const vehicle = requireFound(
        await findOwnVehicle(client, userId, input.vehicleId),
        'vehicle',
        { vehicleId: input.vehicleId },
      );
      const { id } = await upsertReminder(client, {
        ...input,
        ...createSchedule(input, input.timeZone),
        odometerUnit: vehicle.odometerUnit,
      });
      await this.dueCheckService.checkVehicle(client, vehicle.id);
      return this.getReminder(client, userId, id);
    });
  }

  updateReminder(
    userId: string,
    reminderId: string,
    { status, timeZone, ...changes }: ReminderUpdate,
  ): Promise<Reminder> {
    return this.database.runTransaction({ userId }, async (client) => {
      const { vehicleId } = await this.getReminder(client, userId, reminderId);
      await lockVehicleHistory(client, vehicleId);
      if (Object.keys(changes).length > 0) {
        const reminder = { ...(await this.getReminder(client, userId, reminderId)), ...changes };
        if (reminder.locationId) {
          const fieldNames = Object.keys(changes).join(', ');
          throw new ApiError(
            'FORBIDDEN',
            `reminderId ${reminderId} belongs to a garage and accepts only status, received ${fieldNames}`,
          );
        }
        const schedule = createSchedule(reminder, timeZone);
        const { dueFrom } = changes.dueDate === undefined ? reminder : schedule;
        await updateReminder(client, reminderId, { ...reminder, dueFrom });
      }
      if (status) {
        await resolveReminder(client, reminderId, status);
      }
      await this.dueCheckService.checkVehicle(client, vehicleId);
      return this.getReminder(client, userId, reminderId);
    });
  }

  private async getReminder(
    client: DatabaseClient,
    userId: string,
    reminderId: string,
  ): Promise<ReminderRow> {
    const now = this.clock.getCurrentTime();
    return requireFound(await findOwnReminder(client, userId, now, reminderId), 'reminder', {
      reminderId,
    });
  }
}
