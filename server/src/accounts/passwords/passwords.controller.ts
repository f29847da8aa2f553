import { Controller, Post } from '@nestjs/common';
import { Audience, CurrentSession } from '../../common/access/decorators.js';
import type { Session } from '../../common/access/session.js';
import { Returns, ReturnsNoContent } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type AuthResult, authResultSchema } from '../auth/auth.schemas.js';
import {
  type PasswordChangeInput,
  passwordChangeInputSchema,
  type PasswordResetInput,
  passwordResetInputSchema,
  type ResetCodeInput,
  resetCodeInputSchema,
} from './passwords.schemas.js';
import { PasswordsService } from './passwords.service.js';

@Controller()
export class PasswordsController {
  constructor(private readonly passwordsService: PasswordsService) {}

  @Post('auth/password-reset/code')
  @Audience('public')
  @ReturnsNoContent()
  requestResetCode(@JsonBody(resetCodeInputSchema) input: ResetCodeInput): Promise<void> {
    return this.passwordsService.requestResetCode(input.email);
  }

  @Post('auth/password-reset')
  @Audience('public')
  @Returns(authResultSchema)
  resetPassword(
    @JsonBody(passwordResetInputSchema) input: PasswordResetInput,
  ): Promise<AuthResult> {
    return this.passwordsService.resetPassword(input);
  }

  @Post('me/password')
  @Audience('user')
  @ReturnsNoContent()
  changePassword(
    @CurrentSession() session: Session,
    @JsonBody(passwordChangeInputSchema) input: PasswordChangeInput,
  ): Promise<void> {
    return this.passwordsService.changePassword(session, input);
  }
}
