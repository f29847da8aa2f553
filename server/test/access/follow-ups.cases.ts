import { createDueService } from '../factories/follow-ups.js';

function createCase(buildRequest) {
  async function arrangeCaseRequest({ admin }) {
    const { followUp } = await createDueService(admin);
    return buildRequest(followUp.id, admin);
  }
  return { audience: 'staff', scope: 'location', arrange: arrangeCaseRequest };
}

export const cases = {
  listFollowUps: createCase((id) => ({ protectedText: id })),
  countFollowUps: createCase((_id, { locationId }) => ({ query: { locationId } })),
  setFollowUpStatus: createCase((id) => ({
    params: { id },
    body: { status: 'snoozed', snoozeDays: 3 },
  })),
  getFollowUpDraft: createCase((id) => ({ params: { id } })),
  sendFollowUpText: createCase((id) => ({ params: { id }, body: { text: 'Book a service:' } })),
};
