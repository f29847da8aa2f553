import { Controller, Post } from '@nestjs/common';
import { Audience, CurrentUserId } from '../../common/access/decorators.js';
import { Returns, ReturnsNoContent } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type User, userSchema } from '../users/users.schemas.js';
import {
  type EmailCodeInput,
  emailCodeInputSchema,
  type EmailConfirmation,
  emailConfirmationSchema,
} from './email-changes.schemas.js';
import { EmailChangesService } from './email-changes.service.js';

@Controller('me/email')
export class EmailChangesController {
  constructor(private readonly emailChangesService: EmailChangesService) {}

  @Post('code')
  @Audience('user')
  @ReturnsNoContent()
  requestEmailCode(
    @CurrentUserId() userId: string,
    @JsonBody(emailCodeInputSchema) input: EmailCodeInput,
  ): Promise<void> {
    return this.emailChangesService.requestEmailCode(userId, input);
  }

  @Post('confirmation')
  @Audience('user')
  @Returns(userSchema)
  confirmEmail(
    @CurrentUserId() userId: string,
    @JsonBody(emailConfirmationSchema) input: EmailConfirmation,
  ): Promise<User> {
    return this.emailChangesService.confirmEmail(userId, input.code);
  }
}
