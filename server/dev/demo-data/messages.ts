import { subMinutes } from 'date-fns';
import { Database } from '../../src/common/database/database.js';
import { MessagesService } from '../../src/job-content/messages/messages.service.js';
import type { DevApp } from '../create-dev-app.js';
import { type DemoRecords, getCyclicItem } from './jobs.js';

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

const WALK_IN_THREADS = [
  {
    question: 'Could you keep the old parts for me?',
    answer: 'Of course. They will be in the boot.',
  },
  { question: 'Can my partner collect it?', answer: 'Yes, they only need to give your name.' },
  { question: 'Could you check the wipers while it is in?', answer: null },
];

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

/** Threads from tracking links, on open jobs other than `ownerJobId`. An unanswered one is unread. */
export async function seedWalkInThreads(
  { app, clock }: DevApp,
  { garage: { advisor } }: DemoRecords,
  ownerJobId: string,
): Promise<void> {
  const messagesService = app.get(MessagesService);
  const links = await app.get(Database).queryRows<{ jobId: string; trackingToken: string }>(
    `SELECT id AS job_id, tracking_token FROM jobs
     WHERE is_open AND id <> $1 AND location_id = (SELECT location_id FROM jobs WHERE id = $1)
     ORDER BY sequence_number LIMIT $2`,
    [ownerJobId, WALK_IN_THREADS.length],
  );
  for (const [index, link] of links.entries()) {
    const { question, answer } = getCyclicItem(WALK_IN_THREADS, index);
    clock.setTime(subMinutes(new Date(), 100 - index * 45));
    const { id } = await messagesService.sendMessage({ ...link, userId: null }, link.jobId, {
      text: question,
    });
    if (answer) {
      await messagesService.markMessagesRead(advisor, link.jobId, { lastMessageId: id });
      await messagesService.sendMessage(advisor, link.jobId, { text: answer });
    }
  }
  clock.resetTime();
}
