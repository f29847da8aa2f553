import { subMinutes } from 'date-fns';
import { Database } from '../../src/common/database/database.js';
import { requireFound } from '../../src/common/errors/api-error.js';
import { listOwnJobs } from '../../src/customer-jobs/customer-jobs.repository.js';
import { MessagesService } from '../../src/messages/messages.service.js';
import type { DevApp } from '../create-dev-app.js';
import { DEMO_ACCOUNTS, type DemoAccount, getStaff } from './accounts.js';

const MESSAGES = [
  { sender: 'staff', ageMinutes: 62, text: 'Hi Alex, your Civic is going on the lift now.' },
  { sender: 'customer', ageMinutes: 55, text: 'Thanks! Any chance I can have it back today?' },
  { sender: 'customer', ageMinutes: 54, text: 'The wheel lock key is in the glovebox.' },
  {
    sender: 'staff',
    ageMinutes: 2,
    text: 'Found it, thanks. The estimate is ready, and we can start as soon as you approve it.',
  },
] as const;

async function getUserId({ app }: DevApp, { email }: DemoAccount): Promise<string> {
  const user = await app
    .get(Database)
    .queryRow<{ id: string }>('SELECT id FROM users WHERE email = $1', [email]);
  return user.id;
}

/** A thread on the demo owner's open job, whose last message the owner has not read. */
export async function seedMessages(devApp: DevApp): Promise<void> {
  const { app, clock } = devApp;
  const messagesService = app.get(MessagesService);
  const ownerUserId = await getUserId(devApp, DEMO_ACCOUNTS.owner);
  const staff = await getStaff(devApp, await getUserId(devApp, DEMO_ACCOUNTS.advisor));
  const [job] = await listOwnJobs(app.get(Database), ownerUserId, { isOpen: true, limit: 1 });
  const jobId = requireFound(job, 'Job').id;
  for (const { sender, ageMinutes, text } of MESSAGES) {
    clock.setTime(subMinutes(new Date(), ageMinutes));
    const access = sender === 'staff' ? { jobId, staff } : { jobId, ownerUserId };
    const message = await messagesService.sendMessage(access, { text }, null);
    await messagesService.markMessagesRead(access, { lastMessageId: message.id });
  }
  clock.resetTime();
}
