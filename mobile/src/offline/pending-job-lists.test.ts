import { QueryClient } from '@tanstack/react-query';
import { createDetailKey } from '@/api/query-keys';
import { applyPendingMovesToList } from './pending-job-lists';

const JOB = {
  id: 'job',
  number: 'JC-000001',
  stage: 'quality_check',
  isOpen: true,
  isWaitingForParts: true,
  locationId: 'north',
  vehicle: { plate: 'CKTR482' },
  customerName: 'Noor',
  customerPhone: '+14165550100',
};

function listAfterMove(stage, jobs, filter) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(createDetailKey('job', JOB.id), JOB);
  return applyPendingMovesToList(queryClient, jobs, filter, [
    { type: 'move_stage', jobId: JOB.id, body: { stage } },
  ]);
}

it('removes a cancelled job from the open jobs', () => {
  expect(listAfterMove('cancelled', [JOB], { isOpen: 'true' })).toEqual([]);
});

it('adds a cancelled job to closed jobs that were never downloaded', () => {
  expect(listAfterMove('cancelled', undefined, { isOpen: 'false' })).toMatchObject([
    { id: JOB.id, stage: 'cancelled' },
  ]);
});

it.each([{ stage: 'delivered' }, { locationId: 'south' }])(
  'does not add it to the list %j',
  (filter) => {
    expect(listAfterMove('cancelled', [], { isOpen: 'false', ...filter })).toEqual([]);
  },
);

it('clears isWaitingForParts on a move to ready', () => {
  expect(listAfterMove('ready', [JOB], { isOpen: 'true' })).toMatchObject([
    { isWaitingForParts: false },
  ]);
});
