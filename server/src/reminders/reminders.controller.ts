import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { createPageSchema, type Page } from '../common/pagination.js';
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
  @ReturnsCreated(reminderSchema)
  createReminder(
    @CurrentUserId() userId: string,
    @Body({ schema: reminderInputSchema }) input: ReminderInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Reminder> {
    return this.remindersService.createReminder(userId, input, idempotencyKey);
  }

  @Patch(':id')
  @Audience('user')
  @Returns(reminderSchema)
  updateReminder(
    @CurrentUserId() userId: string,
    @IdParam() reminderId: string,
    @Body({ schema: reminderUpdateSchema }) update: ReminderUpdate,
  ): Promise<Reminder> {
    return this.remindersService.updateReminder(userId, reminderId, update);
  }
}
