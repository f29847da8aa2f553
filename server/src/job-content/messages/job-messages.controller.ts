import { Controller, Get, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import type { Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type MessageInput,
  messageInputSchema,
  messagePageSchema,
  type MessageQuery,
  messageQuerySchema,
  type MessageReceipt,
  messageReceiptSchema,
  messageSchema,
  type ThreadMessage,
} from './messages.schemas.js';
import { MessagesService } from './messages.service.js';

@Controller('jobs/:id/messages')
export class JobMessagesController {
  constructor(private readonly messagesService: MessagesService) {}

  @Get()
  @Audience('staff')
  @Returns(messagePageSchema)
  listJobMessages(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<ThreadMessage>> {
    return this.messagesService.listMessages(staff, jobId, query);
  }

  @Post()
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(messageSchema)
  sendJobMessage(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(messageInputSchema) input: MessageInput,
  ): Promise<ThreadMessage> {
    return this.messagesService.sendMessage(staff, jobId, input);
  }

  @Post('read')
  @Audience('staff')
  @ReturnsNoContent()
  markJobMessagesRead(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(messageReceiptSchema) receipt: MessageReceipt,
  ): Promise<void> {
    return this.messagesService.markMessagesRead(staff, jobId, receipt);
  }
}
