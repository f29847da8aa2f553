import { Controller, Ip, Post, Put } from '@nestjs/common';
import { Audience, CurrentSession } from '../../common/access/decorators.js';
import type { Session } from '../../common/access/session.js';
import { Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type AuthResult,
  authResultSchema,
  type PushTokenInput,
  pushTokenInputSchema,
  type SignInInput,
  signInInputSchema,
  type SignUpInput,
  signUpInputSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';

@Controller()
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Post('auth/signup')
  @Audience('public')
  @ReturnsCreated(authResultSchema)
  signUp(
    @JsonBody(signUpInputSchema) input: SignUpInput,
    @Ip() clientAddress: string,
  ): Promise<AuthResult> {
    return this.authService.signUp(input, clientAddress);
  }

  @Post('auth/login')
  @Audience('public')
  @Returns(authResultSchema)
  signIn(
    @JsonBody(signInInputSchema) input: SignInInput,
    @Ip() clientAddress: string,
  ): Promise<AuthResult> {
    return this.authService.signIn(input, clientAddress);
  }

  @Post('auth/logout')
  @Audience('user')
  @ReturnsNoContent()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.authService.signOut(session);
  }

  @Put('me/push-token')
  @Audience('user')
  @ReturnsNoContent()
  registerPushToken(
    @CurrentSession() session: Session,
    @JsonBody(pushTokenInputSchema) input: PushTokenInput,
  ): Promise<void> {
    return this.authService.registerPushToken(session, input);
  }
}
