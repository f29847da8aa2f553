import { Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentUserId } from '../../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type Reminder,
  type ReminderInput,
  reminderInputSchema,
  type ReminderQuery,
  reminderQuerySchema,
  reminderSchema,
  type ReminderUpdate,
  reminderUpdateSchema,
} from './reminders.schemas.js';
import { RemindersService } from './reminders.service.js';

/** App 1.0.0 sends them with each edit. */
const ECHOED_REMINDER_FIELDS = ['vehicleId'];

@Controller('me/reminders')
export class RemindersController {
  constructor(private readonly remindersService: RemindersService) {}

  @Get()
  @Audience('user')
  @Returns(createPageSchema(reminderSchema))
  listReminders(
    @CurrentUserId() userId: string,
    @Query({ schema: reminderQuerySchema }) query: ReminderQuery,
  ): Promise<Page<Reminder>> {
    return this.remindersService.listReminders(userId, query);
  }

  @Post()
  @Audience('user')
  @Idempotent()
  @ReturnsCreated(reminderSchema)
  createReminder(
    @CurrentActor() actor: UserActor,
    @JsonBody(reminderInputSchema) input: ReminderInput,
  ): Promise<Reminder> {
    return this.remindersService.createReminder(actor, input);
  }

  @Patch(':id')
  @Audience('user')
  @Returns(reminderSchema)
  updateReminder(
    @CurrentUserId() userId: string,
    @IdParam() reminderId: string,
    @JsonBody(reminderUpdateSchema, ECHOED_REMINDER_FIELDS) update: ReminderUpdate,
  ): Promise<Reminder> {
    return this.remindersService.updateReminder(userId, reminderId, update);
  }
}
