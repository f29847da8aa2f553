import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { requireFound } from '../../common/errors/api-error.js';
import { calculateLineTotal, isDiscount } from '../../pricing/line-total-rules.js';
import type { JobRow } from '../jobs.repository.js';
import { getGroupTitle, type GroupRow, listGroupLines } from './group-rules.js';
import { findLineGroup, insertLineGroup, updateLineGroup } from './line-groups.repository.js';
import type { LineGroupUpdate } from './line-groups.schemas.js';
import { createLinePrice } from './line-input-rules.js';
import { insertLineItem, type LineInsertion, listLineItems } from './line-items.repository.js';
import type { LineItemInput } from './line-items.schemas.js';
import type { LineRow } from './line-rules.js';

/** Stores and records `update`. The caller holds the job's lock. */
export async function applyGroupUpdate(
  client: DatabaseClient,
  jobId: string,
  groupId: string,
  update: LineGroupUpdate,
): Promise<GroupRow> {
  const before = await findLineGroup(client, groupId);
  const after = requireFound(await updateLineGroup(client, jobId, groupId, update), 'line group', {
    groupId,
    jobId,
  });
  if (!isDeepStrictEqual(before, after)) {
    const subject = getGroupTitle(
      after.title,
      listGroupLines(await listLineItems(client, jobId), groupId),
    );
    const change = { jobId, subject, before, after };
    await recordChange(client, { ...change, entity: 'group' }, { ...change, entity: 'assignment' });
  }
  return after;
}

/** Returns the ID of the line's group, which it inserts for work without `groupId`. */
export async function resolveGroupId(
  client: DatabaseClient,
  jobId: string,
  { groupId, isOptional }: Pick<LineItemInput, 'groupId' | 'isOptional'>,
  isWork: boolean,
): Promise<string | null> {
  if (!groupId) {
    return isWork ? (await insertLineGroup(client, jobId, { isOptional })).id : null;
  }
  const update = isWork ? { isOptional } : {};
  return (await applyGroupUpdate(client, jobId, groupId, update)).id;
}

export async function insertGroupedLine(
  client: DatabaseClient,
  { id: jobId, locationId }: JobRow,
  input: LineInsertion,
  currency: string,
): Promise<LineRow> {
  const price = createLinePrice(input);
  const groupId = await resolveGroupId(client, jobId, input, !isDiscount(input));
  const hasImplicitGroup = groupId !== null && !input.groupId;
  const line = await insertLineItem(client, jobId, {
    ...input,
    ...price,
    id: hasImplicitGroup ? groupId : randomUUID(),
    groupId,
    isJobWide: hasImplicitGroup && input.kind === 'fee',
    total: calculateLineTotal(price, currency),
    status: isDiscount(input) ? 'approved' : 'draft',
  });
  const { partId, serviceId } = input;
  return requireFound(line, 'part or service', {
    ...(partId && { partId }),
    ...(serviceId && { serviceId }),
    locationId,
  });
}
