import { expect, it } from 'vitest';
import { createInvoiceDetails } from './invoice-detail-rules.js';

const ISSUED_AT = new Date('2027-03-05T15:00Z');
const INTERVAL_SOURCES = {
  odometerUnit: 'km',
  services: [{ serviceId: 'oil', title: 'Oil', months: 6, distance: 8000 }],
  openReminder: null,
};
const SOURCES = {
  title: 'Invoice',
  footer: null,
  complaint: 'Brake noise',
  workDone: null,
  purchaseOrder: null,
  paymentInstructions: null,
  paymentUrl: null,
  advisories: [],
  reminders: [],
  customerName: 'Ada',
  timeZone: 'America/Toronto',
  stage: 'ready',
  stageChangedAt: '2027-03-02T04:59:00Z',
  isOpen: true,
  odometerIn: 50_000,
};

function createDetails(overrides, estimates = []) {
  return createInvoiceDetails({ ...SOURCES, ...overrides }, INTERVAL_SOURCES, estimates, ISSUED_AT);
}

it.each([
  ['quality_check', '2027-03-05'],
  ['ready', '2027-03-01'],
  ['delivered', '2027-03-01'],
])('gives a job at %s the supplyDate %s', (stage, expected) => {
  expect(createDetails({ stage }).supplyDate).toBe(expected);
});

it.each([
  [true, [{ title: 'Oil', dueDate: '2027-09-01', dueOdometer: 58_000 }]],
  [false, []],
])('gives a job with isOpen %s and no stored reminder the reminders %j', (isOpen, expected) => {
  expect(createDetails({ isOpen }).reminders).toEqual(expected);
});

it.each([
  ['approved', 'phone', [{ byName: 'Ada', recordedByName: 'Sam' }]],
  ['approved', 'app', [{ recordedByName: null }]],
  ['declined', 'app', []],
])(
  'lists for an estimate that was %s by %s the approvals %j',
  (status, responseChannel, expected) => {
    const estimate = {
      status,
      responseChannel,
      respondedAt: SOURCES.stageChangedAt,
      respondedByName: 'Sam',
      total: 100,
    };

    expect(createDetails({}, [estimate]).approvals).toMatchObject(expected);
  },
);
