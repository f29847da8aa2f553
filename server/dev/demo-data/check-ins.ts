import type { Staff } from '../../src/common/access/session.js';
import { CheckInsService } from '../../src/jobs/check-ins/check-ins.service.js';
import type { DevApp } from '../create-dev-app.js';

export async function seedCheckIn({ app }: DevApp, advisor: Staff, jobId: string): Promise<void> {
  await app.get(CheckInsService).updateCheckIn(advisor, jobId, {
    fuelLevel: 'half',
    keyTag: '17',
    damageNote: 'Scuff on the rear bumper, left side. Stone chip in the windscreen.',
  });
}
