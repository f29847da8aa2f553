import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Config } from '../../common/config.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { MailSender } from '../../common/senders/senders.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { enqueueTasks } from '../../common/tasks/tasks.repository.js';
import { generateInviteCode, hashInviteCode, INVITE_LIFETIME_DAYS } from './invite-rules.js';
import { setInviteCodeHash } from './staff-invites.repository.js';

const SEND_TASK_NAME = 'send_staff_invite';
const ROLE_DESCRIPTIONS = {
  admin: 'an admin',
  advisor: 'a service advisor',
  mechanic: 'a mechanic',
};

@Injectable()
export class InviteMailer implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly config: Config,
    private readonly mailSender: MailSender,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.registerTask(SEND_TASK_NAME, (inviteId) => this.sendEmail(inviteId));
  }

  enqueueEmail(client: DatabaseClient, inviteId: string): Promise<void> {
    return enqueueTasks(client, SEND_TASK_NAME, [inviteId]);
  }

  /** The task generates the code, so that the queue never stores it as plain text. */
  private async sendEmail(inviteId: string): Promise<void> {
    const code = generateInviteCode();
    const codeHash = hashInviteCode(code, this.config.signingSecret);
    const invite = await setInviteCodeHash(this.database, inviteId, codeHash);
    if (!invite) {
      return;
    }
    const subject = `${invite.inviterName} invited you to join ${invite.garageName}`.replace(
      /\s+/g,
      ' ',
    );
    const lines = [
      `${subject} on Baylight, as ${ROLE_DESCRIPTIONS[invite.role]}.`,
      '',
      `Your invite code: ${code}`,
      '',
      `1. Open the Baylight app, or go to ${this.config.webAppUrl}`,
      `2. Sign up or sign in as ${invite.email}`,
      '3. Tap "I have an invite code" on the setup screen or in your profile.',
      '',
      `The code works once, for ${INVITE_LIFETIME_DAYS} days. If you weren't expecting it, ignore this email.`,
    ];
    await this.mailSender.send(invite.email, subject, lines.join('\n'));
  }
}
