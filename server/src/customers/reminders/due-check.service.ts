import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns';
import { getUser } from '../../accounts/users/users.repository.js';
import { SYSTEM_ACTOR } from '../../common/access/actor.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import type { Message } from '../../notifications/notifications.repository.js';
import { Notifier } from '../../notifications/notifier.service.js';
import { formatVehicleName } from '../vehicles/vehicle-rules.js';
import { publishVehicleChange } from '../vehicles/vehicles.repository.js';
import {
  listUncheckedVehicles,
  lockVehicleHistory,
  updateGarageStates,
  updateOwnerStates,
} from './due-check.repository.js';
import { createDueText } from './due-text-rules.js';
import { findOwnReminder, type ReminderRow } from './reminders.repository.js';

/** A reminder becomes due at local midnight. The scheduled check delays its push to the morning. */
const NOTIFICATION_DELAY_HOURS = 8;

function createDueMessage(reminder: ReminderRow, ownerPhone: string): Message {
  return {
    kind: 'reminder_due',
    refType: 'owner_vehicle',
    refId: reminder.vehicleId,
    customerId: reminder.customerId ?? undefined,
    reminderId: reminder.id,
    title: formatVehicleName(reminder.vehicle),
    text: createDueText(reminder, ownerPhone),
  };
}

@Injectable()
export class DueCheckService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly notifier: Notifier,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('check_due_reminders', '*/15 * * * *', () => this.checkDueDates());
  }

  /** Runs after each change to the readings, records or reminders of a vehicle row. */
  async checkVehicle(client: DatabaseClient, vehicleId: string): Promise<void> {
    const vehicle = await lockVehicleHistory(client, vehicleId);
    if (!vehicle) {
      return;
    }
    const now = this.clock.getCurrentTime();
    for (const { customerId, garageId } of await updateGarageStates(client, vehicle.id, now)) {
      await publishChange(client, 'customer', customerId, [garageId]);
    }
    const changedReminders = await updateOwnerStates(client, vehicle.id, now);
    if (!vehicle.ownerUserId) {
      return;
    }
    for (const { id } of changedReminders) {
      const reminder = await findOwnReminder(client, vehicle.ownerUserId, now, id);
      if (reminder?.status === 'due') {
        const owner = await getUser(client, vehicle.ownerUserId);
        await this.notifier.notifyUsers(
          client,
          [owner.id],
          createDueMessage(reminder, owner.phone),
        );
      }
    }
    await publishVehicleChange(client, vehicle.id, vehicle.ownerUserId);
  }

  private async checkDueDates(): Promise<void> {
    const instant = subHours(this.clock.getCurrentTime(), NOTIFICATION_DELAY_HOURS);
    for (const vehicle of await listUncheckedVehicles(this.database, instant)) {
      await this.database.runTransaction(SYSTEM_ACTOR, (client) =>
        this.checkVehicle(client, vehicle.id),
      );
    }
  }
}
