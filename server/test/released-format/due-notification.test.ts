import { expect, it } from 'vitest';
import { listAllItems, readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

const { jobs, owner, ownerVehicleId } = RELEASED_RECORDS;

const clients = useReleasedServer(
  `INSERT INTO public.notifications (user_id, customer_id, kind, ref_type, ref_id, title, text,
     channel, status, created_at, enqueued_at, sent_at)
   SELECT '${owner.userId}', customer_id, 'reminder_due', 'owner_vehicle', '${ownerVehicleId}',
     'Released', 'Next service: due.', 'inapp', 'sent', delivered_at, delivered_at, delivered_at
   FROM public.jobs WHERE id = '${jobs.delivered.id}'`,
);

async function listNotificationTitles() {
  return (await listAllItems(clients.owner, '/me/notifications')).map(({ title }) => title);
}

it('deletes a released reminder_due notification with its reminder', async () => {
  expect(await listNotificationTitles()).toContain('Released');

  await readBody(
    clients.admin.patch(`/jobs/${jobs.delivered.id}/service-plan`).send({ nextService: null }),
  );

  expect(await listNotificationTitles()).not.toContain('Released');
});
