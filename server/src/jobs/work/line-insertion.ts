import { randomUUID } from 'node:crypto';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { requireFound } from '../../common/errors/api-error.js';
import { calculateLineTotal, isDiscount } from '../../pricing/line-total-rules.js';
import type { JobRow } from '../jobs.repository.js';
import { insertLineGroup, updateLineGroup } from './line-groups.repository.js';
import { createLinePrice } from './line-input-rules.js';
import { insertLineItem } from './line-items.repository.js';
import type { LineItemInput } from './line-items.schemas.js';
import type { LineRow } from './line-rules.js';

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
  return requireFound(await updateLineGroup(client, jobId, groupId, update), 'line group', {
    groupId,
    jobId,
  }).id;
}

export async function insertGroupedLine(
  client: DatabaseClient,
  { id: jobId, locationId }: JobRow,
  input: LineItemInput,
  currency: string,
): Promise<LineRow> {
  const price = createLinePrice(input);
  const groupId = await resolveGroupId(client, jobId, input, !isDiscount(input));
  const isLoneLine = groupId !== null && !input.groupId;
  const line = await insertLineItem(client, jobId, {
    ...input,
    ...price,
    id: isLoneLine ? groupId : randomUUID(),
    groupId,
    isJobWide: isLoneLine && input.kind === 'fee',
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
