import { subMinutes } from 'date-fns';
import { MessagesService } from '../../src/job-content/messages/messages.service.js';
import type { DevApp } from '../create-dev-app.js';
import type { DemoRecords } from './jobs.js';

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

/** A thread on the demo owner's open job, whose last message the owner has not read. */
export async function seedMessages(
  { app, clock }: DevApp,
  { garage, customers }: DemoRecords,
  jobId: string,
): Promise<void> {
  const messagesService = app.get(MessagesService);
  const { ownerUserId } = customers;
  for (const { sender, ageMinutes, text } of MESSAGES) {
    clock.setTime(subMinutes(new Date(), ageMinutes));
    const actor = sender === 'staff' ? garage.advisor : { userId: ownerUserId };
    const message = await messagesService.sendMessage(actor, jobId, { text });
    await messagesService.markMessagesRead(actor, jobId, { lastMessageId: message.id });
  }
  clock.resetTime();
}
