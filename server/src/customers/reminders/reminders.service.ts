import { Injectable } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { getCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { lockOwnVehicle } from '../vehicles/own-vehicle-access.js';
import { lockVehicleHistory } from './due-check.repository.js';
import { DueCheckService } from './due-check.service.js';
import { calculateNextLimits, createSchedule } from './reminder-rules.js';
import {
  findOwnReminder,
  listOwnReminders,
  type ReminderRow,
  updateReminder,
  updateResolution,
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
      const vehicle = await lockOwnVehicle(client, userId, input.vehicleId);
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
        const reminder = await this.getReminder(client, userId, reminderId);
        await this.changeStatus(client, reminder, status, timeZone);
      }
      await this.dueCheckService.checkVehicle(client, vehicleId);
      return this.getReminder(client, userId, reminderId);
    });
  }

  /** Leaves a reminder unchanged if it has `status` already, or if a later service replaces it. */
  private async changeStatus(
    client: DatabaseClient,
    reminder: ReminderRow,
    status: NonNullable<ReminderUpdate['status']>,
    timeZone = 'UTC',
  ): Promise<void> {
    const isOpen = reminder.status === 'upcoming' || reminder.status === 'due';
    if (status === reminder.status || !(isOpen || reminder.canReopen)) {
      return;
    }
    await updateResolution(client, reminder.id, status === 'open' ? null : status);
    const today = getCalendarDate(this.clock.getCurrentTime(), timeZone);
    const limits = status === 'done' && calculateNextLimits(reminder, today);
    if (limits) {
      const schedule = createSchedule(limits, timeZone);
      await upsertReminder(client, { ...reminder, ...schedule, previousReminderId: reminder.id });
    }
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
