import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Config } from '../../common/config.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { MailSender } from '../../common/senders/senders.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { enqueueTasks } from '../../common/tasks/tasks.repository.js';
import { deriveInviteCode, hashInviteCode, INVITE_LIFETIME_DAYS } from './invite-rules.js';
import { type InviteRow, setInviteCodeHash, updateSendStatus } from './staff-invites.repository.js';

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
    this.taskRunner.registerTask(SEND_TASK_NAME, (codeId, isLastAttempt) =>
      this.sendEmail(codeId, isLastAttempt),
    );
  }

  enqueueEmail(client: DatabaseClient, codeId: string): Promise<void> {
    return enqueueTasks(client, SEND_TASK_NAME, [codeId]);
  }

  private async sendEmail(codeId: string, isLastAttempt: boolean): Promise<void> {
    const code = deriveInviteCode(codeId, this.config.signingSecret);
    const codeHash = hashInviteCode(code, this.config.signingSecret);
    const invite = await setInviteCodeHash(this.database, codeId, codeHash);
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
    try {
      await this.mailSender.send(invite.email, subject, lines.join('\n'));
    } catch (error) {
      if (isLastAttempt) {
        await this.storeSendStatus(invite, 'failed');
      }
      throw error;
    }
    await this.storeSendStatus(invite, 'sent');
  }

  private async storeSendStatus(invite: InviteRow, status: InviteRow['sendStatus']): Promise<void> {
    await updateSendStatus(this.database, invite.codeId, status);
    await publishChange(this.database, 'staff', invite.id, [invite.garageId]);
  }
}
