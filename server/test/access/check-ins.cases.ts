import { SIGNATURE_INPUT } from '../factories/check-ins.js';
import { createJobCase } from './jobs.cases.js';

export const cases = {
  getCheckIn: createJobCase(),
  updateCheckIn: createJobCase({ keyTag: '17' }),
  signCheckIn: createJobCase(SIGNATURE_INPUT),
  deleteCheckInSignature: createJobCase(),
};
