import { Injectable } from '@nestjs/common';
import { hash, verify as verifyPassword } from '@node-rs/argon2';
import { SYSTEM_ACTOR } from '../../common/access/actor.js';
import type { Session } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, FieldError, REDACTED } from '../../common/errors/api-error.js';
import { disconnectSubscribers } from '../../common/live-events/live-events.repository.js';
import { parsePhone } from '../../common/phone.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { generateToken, hashText } from '../../common/tokens.js';
import {
  findCredentialsByEmail,
  findCredentialsById,
  lockCredentials,
  type UserCredentials,
} from '../users/credentials.repository.js';
import { getUser, insertUser } from '../users/users.repository.js';
import type { AuthResult, PushTokenInput, SignInInput, SignUpInput } from './auth.schemas.js';
import {
  assignPushToken,
  deleteSession,
  deleteUserSessions,
  insertSession,
} from './sessions.repository.js';

const SIGN_UP_LIMIT: RateLimit = { name: 'sign-ups', maxHitCount: 30, windowMinutes: 1 };
const SIGN_IN_LIMIT: RateLimit = { name: 'failed sign-ins', maxHitCount: 10, windowMinutes: 15 };
const PASSWORD_LIMIT: RateLimit = { ...SIGN_IN_LIMIT, name: 'wrong passwords' };

/** Includes `passwordHash`, so that a new password restarts the count for every client address. */
function createLimitSubject(caller: string, credentials: UserCredentials | undefined): string {
  return `${caller} ${credentials?.passwordHash ?? ''}`;
}

function createCredentialsError(): ApiError {
  return new ApiError(
    'INVALID_CREDENTIALS',
    `No account with email ${REDACTED} and password ${REDACTED}`,
  );
}

@Injectable()
export class AuthService {
  /** Verified for an unknown email, so that response time does not reveal registered addresses. */
  private readonly dummyPasswordHash: Promise<string>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly rateLimitsService: RateLimitsService,
  ) {
    this.dummyPasswordHash = this.hashPassword(generateToken());
  }

  hashPassword(password: string): Promise<string> {
    return hash(password, this.config.passwordHashCost);
  }

  async signUp(input: SignUpInput, clientAddress: string): Promise<AuthResult> {
    const phone = parsePhone(input.phone, 'phone');
    await this.rateLimitsService.enforceLimit(SIGN_UP_LIMIT, clientAddress, 'SIGN_UP_LIMIT');
    const passwordHash = await this.hashPassword(input.password);
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const createdAt = this.clock.getCurrentTime();
      const userId = await insertUser(client, { ...input, phone, passwordHash, createdAt });
      return this.createSession(client, userId);
    });
  }

  async signIn(input: SignInInput, clientAddress: string): Promise<AuthResult> {
    const credentials = await findCredentialsByEmail(this.database, input.email);
    const limitSubject = createLimitSubject(`${input.email} ${clientAddress}`, credentials);
    await this.rateLimitsService.enforceLimit(SIGN_IN_LIMIT, limitSubject, 'SIGN_IN_LIMIT');
    const passwordHash = credentials?.passwordHash ?? (await this.dummyPasswordHash);
    const isPasswordValid = await verifyPassword(passwordHash, input.password);
    if (!credentials || !isPasswordValid) {
      throw createCredentialsError();
    }
    await this.rateLimitsService.resetLimit(SIGN_IN_LIMIT, limitSubject);
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      if (!(await lockCredentials(client, credentials))) {
        throw createCredentialsError();
      }
      return this.createSession(client, credentials.id);
    });
  }

  /** Verifies a signed-in user's password. Call it outside a transaction: it counts failures. */
  async requirePassword(
    userId: string,
    password: string,
    fieldName: string,
  ): Promise<UserCredentials> {
    const credentials = await findCredentialsById(this.database, userId);
    const limitSubject = createLimitSubject(userId, credentials);
    await this.rateLimitsService.enforceLimit(PASSWORD_LIMIT, limitSubject, 'SIGN_IN_LIMIT');
    if (!credentials || !(await verifyPassword(credentials.passwordHash, password))) {
      throw new FieldError(
        'WRONG_PASSWORD',
        fieldName,
        `${REDACTED} does not match the password of userId ${userId}`,
      );
    }
    await this.rateLimitsService.resetLimit(PASSWORD_LIMIT, limitSubject);
    return credentials;
  }

  /** Also closes the sockets of the ended sessions. */
  async endSessions(
    client: DatabaseClient,
    userId: string,
    excludedSessionId?: string,
  ): Promise<void> {
    await disconnectSubscribers(
      client,
      await deleteUserSessions(client, userId, excludedSessionId),
    );
  }

  signOut(session: Session): Promise<void> {
    return this.database.runTransaction(session, async (client) => {
      await deleteSession(client, session.id);
      await disconnectSubscribers(client, [session.id]);
    });
  }

  registerPushToken(session: Session, { pushToken, platform }: PushTokenInput): Promise<void> {
    return this.database.runTransaction(session, (client) =>
      assignPushToken(client, session.id, pushToken, platform),
    );
  }

  async createSession(client: DatabaseClient, userId: string): Promise<AuthResult> {
    const token = generateToken();
    await insertSession(client, userId, hashText(token), this.clock.getCurrentTime());
    return { token, user: await getUser(client, userId) };
  }
}
