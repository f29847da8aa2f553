import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import type { StaffInvite, StaffInviteInput } from './staff-invites.schemas.js';

export interface InviteRow extends StaffInvite {
  garageId: string;
  inviterName: string;
  codeId: string;
}

/** A pending send task for the previous `code_id` then finds nothing. */
const RESET_CODE_ASSIGNMENTS = 'code_id = DEFAULT, code_hash = NULL, send_status = DEFAULT';

/** Replaces an expired invite. Returns undefined when the email has one that is still valid. */
export function insertInvite(
  client: DatabaseClient,
  inviter: Staff,
  invite: StaffInviteInput & { expiresAt: Date },
  now: Date,
): Promise<InviteRow | undefined> {
  return client.queryOptionalRow(
    `INSERT INTO staff_invites (garage_id, inviter_name, email, role, location_ids, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (garage_id, email) DO UPDATE
       SET inviter_name = $2, role = $4, location_ids = $5, expires_at = $6,
         ${RESET_CODE_ASSIGNMENTS}
       WHERE staff_invites.expires_at <= $7
     RETURNING *`,
    [
      inviter.garageId,
      inviter.name,
      invite.email,
      invite.role,
      invite.locationIds,
      invite.expiresAt,
      now,
    ],
  );
}

export function listInvites(client: DatabaseClient, garageId: string): Promise<InviteRow[]> {
  return client.queryRows('SELECT * FROM staff_invites WHERE garage_id = $1 ORDER BY email', [
    garageId,
  ]);
}

export function findInvite(
  client: DatabaseClient,
  garageId: string,
  inviteId: string,
): Promise<InviteRow | undefined> {
  return client.queryOptionalRow('SELECT * FROM staff_invites WHERE garage_id = $1 AND id = $2', [
    garageId,
    inviteId,
  ]);
}

export function findValidInvite(
  client: DatabaseClient,
  email: string,
  codeHash: string,
  now: Date,
): Promise<InviteRow | undefined> {
  return client.queryOptionalRow(
    'SELECT * FROM staff_invites WHERE email = $1 AND code_hash = $2 AND expires_at > $3',
    [email, codeHash, now],
  );
}

/** Also invalidates the previous code. */
export function renewInvite(
  client: DatabaseClient,
  inviteId: string,
  inviterName: string,
  expiresAt: Date,
): Promise<InviteRow | undefined> {
  return client.queryOptionalRow(
    `UPDATE staff_invites SET inviter_name = $2, expires_at = $3, ${RESET_CODE_ASSIGNMENTS}
     WHERE id = $1
     RETURNING *`,
    [inviteId, inviterName, expiresAt],
  );
}

export function setInviteCodeHash(
  client: DatabaseClient,
  codeId: string,
  codeHash: string,
): Promise<(InviteRow & { garageName: string }) | undefined> {
  return client.queryOptionalRow(
    `UPDATE staff_invites SET code_hash = $2
     WHERE code_id = $1
     RETURNING *, (SELECT name FROM garages WHERE id = garage_id) AS garage_name`,
    [codeId, codeHash],
  );
}

export async function updateSendStatus(
  client: DatabaseClient,
  codeId: string,
  sendStatus: StaffInvite['sendStatus'],
): Promise<void> {
  await client.executeStatement('UPDATE staff_invites SET send_status = $2 WHERE code_id = $1', [
    codeId,
    sendStatus,
  ]);
}

export function deleteInvite(
  client: DatabaseClient,
  garageId: string,
  inviteId: string,
): Promise<InviteRow | undefined> {
  return client.queryOptionalRow(
    'DELETE FROM staff_invites WHERE garage_id = $1 AND id = $2 RETURNING *',
    [garageId, inviteId],
  );
}

export async function deleteGarageInvites(client: DatabaseClient, garageId: string): Promise<void> {
  await client.executeStatement('DELETE FROM staff_invites WHERE garage_id = $1', [garageId]);
}
