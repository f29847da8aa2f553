import { beforeAll, describe, expect, it } from 'vitest';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob } from '../factories/jobs.js';
import { sendOwnerMessage } from '../factories/messages.js';
import { createStaffMember } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let clients;

describe('after a customer approves an estimate and sends a message', () => {
  beforeAll(async () => {
    const [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
    clients = {
      admin,
      advisor: await createStaffMember(admin, { role: 'advisor' }),
      assignedMechanic: await createStaffMember(admin),
      otherMechanic: await createStaffMember(admin),
    };
    const { staff } = await readBody(clients.assignedMechanic.get('/me'));
    const job = await createOwnerJob(admin, owner, { mechanicId: staff.id });
    const { id } = await sendLines(admin, job);
    await readBody(owner.post(`/me/estimates/${id}/response`).send({ status: 'approved' }));
    await sendOwnerMessage(owner, job);
  });

  async function listNotificationKinds(clientName) {
    const { items } = await readBody(clients[clientName].get('/me/notifications'));
    return items.map(({ kind }) => kind);
  }

  it.each(['admin', 'advisor', 'assignedMechanic'])('notifies the %s', async (clientName) => {
    expect(await listNotificationKinds(clientName)).toEqual(
      expect.arrayContaining(['estimate_approved', 'message_received']),
    );
  });

  it('does not notify another mechanic', async () => {
    expect(await listNotificationKinds('otherMechanic')).toEqual([]);
  });
});
