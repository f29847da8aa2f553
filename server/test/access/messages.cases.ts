import { getTrackingToken } from '../factories/jobs.js';
import { sendOwnerMessage, sendStaffMessage } from '../factories/messages.js';

const STAFF_ACCESS = { audience: 'staff', scope: 'location' };
const OWNER_ACCESS = { audience: 'user', scope: 'owner' };
const TRACKING_ACCESS = { audience: 'public', scope: 'none' };

function createThreadCase(access, buildBody?) {
  return {
    ...access,
    arrange: async ({ admin, job }) => ({
      params: access === TRACKING_ACCESS ? { token: getTrackingToken(job) } : { id: job.id },
      body: await buildBody?.(admin, job),
    }),
  };
}

function buildMessageInput() {
  return { text: 'Hello' };
}

async function buildReceipt(admin, job) {
  return { lastMessageId: (await sendStaffMessage(admin, job)).id };
}

function createInboxCase(getProtectedText) {
  return {
    ...STAFF_ACCESS,
    arrange: async ({ owner, job }) => {
      await sendOwnerMessage(owner, job);
      return { protectedText: getProtectedText(job) };
    },
  };
}

export const cases = {
  listMessageThreads: createInboxCase((job) => job.id),
  countUnreadThreads: createInboxCase(() => '"threadCount":1'),
  listJobMessages: createThreadCase(STAFF_ACCESS),
  sendJobMessage: createThreadCase(STAFF_ACCESS, buildMessageInput),
  markJobMessagesRead: createThreadCase(STAFF_ACCESS, buildReceipt),
  listOwnMessages: createThreadCase(OWNER_ACCESS),
  sendOwnMessage: createThreadCase(OWNER_ACCESS, buildMessageInput),
  markOwnMessagesRead: createThreadCase(OWNER_ACCESS, buildReceipt),
  listTrackedMessages: createThreadCase(TRACKING_ACCESS),
  sendTrackedMessage: createThreadCase(TRACKING_ACCESS, buildMessageInput),
  markTrackedMessagesRead: createThreadCase(TRACKING_ACCESS, buildReceipt),
};
