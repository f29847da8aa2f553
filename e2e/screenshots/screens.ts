import {
  blockCustomerPhones,
  closeGarageSignUp,
  inflateVehicleCounts,
  exceedUploadQuota,
  markRepliesAsSms,
  selectThreePhotos,
  setSmsReceipts,
  setSmsRefusals,
} from './api-overrides';

interface Screen {
  /** global-setup.ts provides the value of each `:parameter`. */
  path: string;
  /** An account of global-setup.ts. Defaults to that of the area. */
  account?: string;
  /** The names of the buttons or chips to press, in order. */
  taps?: (string | RegExp)[];
  /** The content of the file to select after the taps. */
  csv?: string;
  /** Adds the states `long`, `loading`, `error` and `offline`. */
  hasQuery?: boolean;
  hasEmptyState?: boolean;
  /** Adds the state `not-sent`. */
  hasSendStatus?: boolean;
  /** Keys of `VIEWPORTS` to capture in addition to `phone` and `narrow`. */
  viewports?: string[];
  /** A function of api-overrides.ts for the default state. */
  overrideApi?: typeof closeGarageSignUp;
  expectedConsolePattern?: RegExp;
}

const UNKNOWN_PRICE_CSV =
  'SKU,Description,On hand,Cost,Counter\nOF-2041,Oil filter,12,7.40,14.99\nWB-22,Wiper blade,4,4.90,11.50';
const DETAIL = { hasQuery: true };
const TALL_DETAIL = { ...DETAIL, viewports: ['tall'] };
const LIST = { ...DETAIL, hasEmptyState: true };
const TAB = { ...LIST, viewports: ['wide'] };

function defineArea(area: string, account: string | null, screens: Record<string, Screen>) {
  return Object.entries(screens).map(([name, screen]) => ({
    name: `${area}/${name}`,
    account,
    ...screen,
  }));
}

export const SCREENS = [
  ...defineArea('garage', 'admin', {
    today: { path: '/garage/today', ...TAB },
    'location-sheet': { path: '/garage/today', taps: [/^Location:/] },
    'my-work': { path: '/garage/today', account: 'mechanic' },
    jobs: { path: '/garage/jobs', ...TAB },
    'jobs-by-mechanic': { path: '/garage/jobs', taps: ['By mechanic'], viewports: ['wide'] },
    'closed-jobs': { path: '/garage/jobs?segment=closed', ...LIST },
    customers: { path: '/garage/customers', ...TAB },
    'follow-ups': { path: '/garage/customers?segment=follow-ups', hasEmptyState: true },
    inbox: { path: '/garage/customers', taps: [/^Messages/], hasEmptyState: true },
    'account-sheet': { path: '/garage/customers', taps: ['Profile and settings'] },
    search: { path: '/search', viewports: ['wide'] },
    inventory: { path: '/garage/inventory', ...TAB },
    'to-order': { path: '/garage/inventory?segment=to_order', ...LIST },
    'on-order': { path: '/garage/inventory?segment=on_order', ...LIST },
    returns: { path: '/garage/inventory?segment=returns', ...LIST },
    insights: { path: '/garage/insights', ...TAB },
    takings: { path: '/garage/insights?segment=takings', ...LIST },
    'period-sheet': { path: '/garage/insights?segment=takings', taps: [/^Period:/] },
    sales: { path: '/garage/insights?segment=sales', ...LIST },
    receivables: { path: '/garage/insights?segment=receivables', ...LIST },
    hours: { path: '/garage/insights?segment=hours', ...LIST },
    'own-hours': { path: '/reports/hours', account: 'mechanic' },
    'add-time': { path: '/jobs/:jobId/time', taps: ['Add time'] },
    quotes: { path: '/garage/jobs?segment=quotes', ...LIST },
    'new-quote': { path: '/quotes/new' },
    quote: { path: '/jobs/:sentQuoteId', viewports: ['wide'] },
    'quote-loss-sheet': { path: '/jobs/:sentQuoteId', taps: ['More actions', 'Mark as lost'] },
    'quote-customer-sheet': {
      path: '/jobs/:sentQuoteId',
      taps: ['More actions', 'Change customer'],
    },
    'book-quote': { path: '/quotes/:acceptedQuoteId/book' },
    'new-job': { path: '/jobs/new' },
    'job-card': { path: '/jobs/:jobId', ...TALL_DETAIL },
    'job-card-received': { path: '/jobs/:receivedJobId' },
    'job-card-approved': { path: '/jobs/:approvedJobId' },
    'job-card-draft': { path: '/jobs/:draftJobId', viewports: ['tall'] },
    'group-menu': { path: '/jobs/:draftJobId', taps: [/^Replace front brake pads/] },
    'line-sheet': { path: '/jobs/:draftJobId', taps: [/^Replace front brake pads/, 'Add labour'] },
    'approval-sheet': { path: '/jobs/:draftJobId', taps: ['Approved now'] },
    'invoice-review-sheet': { path: '/jobs/:draftJobId', taps: ['Create invoice'] },
    'job-card-ready': { path: '/jobs/:readyJobId' },
    'job-inspection': { path: '/jobs/:jobId', taps: ['Inspection'] },
    'job-photos': { path: '/jobs/:jobId', taps: [/^Photos/], hasEmptyState: true },
    'job-new-photos': {
      path: '/jobs/:jobId',
      taps: [/^Photos/, 'Add photo', /^Choose from library/],
      overrideApi: selectThreePhotos,
    },
    'job-photos-storage-full': {
      path: '/jobs/:jobId',
      taps: [/^Photos/, 'Add photo', /^Choose from library/, 'Save photo'],
      overrideApi: exceedUploadQuota,
      expectedConsolePattern: /status of 507/,
    },
    'job-details': { path: '/jobs/:jobId', taps: ['Details'] },
    'job-activity': { path: '/jobs/:jobId', taps: ['Activity'] },
    'job-changes': { path: '/jobs/:jobId', taps: ['Activity', 'Changes'] },
    'job-menu': { path: '/jobs/:jobId', taps: ['More actions'] },
    'qr-sheet': { path: '/jobs/:jobId', taps: ['More actions', /QR code/] },
    'cancel-sheet': { path: '/jobs/:jobId', taps: ['More actions', /Cancel this job/] },
    'answer-sheet': { path: '/jobs/:jobId', taps: ['Record answer'] },
    'delivery-sheet': { path: '/jobs/:readyJobId', taps: ['Move to delivered'] },
    'job-messages': { path: '/jobs/:jobId/messages', ...LIST },
    'add-work': { path: '/jobs/:receivedJobId/add-work', ...LIST },
    'fee-line-sheet': { path: '/jobs/:receivedJobId/add-work', taps: [/^Other$/, /^Add fee/] },
    'group-sheet': { path: '/jobs/:receivedJobId/add-work', taps: [/^Start a group/] },
    appointments: { path: '/appointments', ...LIST },
    'calendar-week': { path: '/appointments', viewports: ['wide'] },
    'extend-booking': { path: '/appointments/:bookingId', taps: ['Extend or shorten'] },
    requests: { path: '/appointments/requests', ...LIST },
    'new-appointment': { path: '/appointments/new' },
    appointment: { path: '/appointments/:bookingId', ...DETAIL },
    reschedule: { path: '/appointments/:bookingId/reschedule', ...DETAIL },
    'edit-job': { path: '/jobs/:jobId/edit', ...DETAIL },
    'check-in': { path: '/jobs/:jobId/check-in', ...DETAIL },
    signature: { path: '/jobs/:jobId/check-in/signature' },
    'garage-vehicle': { path: '/jobs/:jobId', taps: [/^View vehicle/] },
    'new-customer': { path: '/customers/new' },
    customer: { path: '/customers/:customerId', ...LIST },
    'fleet-vehicles': {
      path: '/customers/:fleetCustomerId',
      taps: ['Vehicles'],
      overrideApi: inflateVehicleCounts,
    },
    'customer-account': { path: '/customers/:fleetCustomerId', ...DETAIL },
    'receive-payment': { path: '/customers/:fleetCustomerId/payment', ...DETAIL },
    'edit-customer': { path: '/customers/:customerId/edit', ...DETAIL },
    'customer-vehicle': { path: '/customers/:customerId/vehicle', ...DETAIL },
    'new-part': { path: '/parts/new' },
    part: { path: '/parts/:partId', ...LIST },
    'edit-part': { path: '/parts/:partId/edit', ...DETAIL },
    'transfer-stock-sheet': { path: '/parts/:partId', taps: [/^Transfer$/] },
    'markup-sheet': { path: '/settings', taps: [/^Parts markup/] },
    'adjust-stock': { path: '/parts/:partId/adjust', ...DETAIL },
    invoices: { path: '/invoices', ...LIST },
    invoice: { path: '/invoices/:invoiceId', ...DETAIL },
    'payment-sheet': { path: '/invoices/:invoiceId', taps: ['Record payment'] },
    settings: { path: '/settings' },
    'customer-updates': { path: '/settings/updates' },
    'invoice-settings': { path: '/settings/invoices' },
    'business-details': { path: '/settings/business' },
    'automatic-fees': { path: '/settings/fees' },
    'fee-sheet': { path: '/settings/fees', taps: ['Add fee'] },
    logo: { path: '/settings/logo' },
    locations: { path: '/settings/locations' },
    'online-booking': { path: '/settings/online-booking', ...DETAIL },
    'match-request': { path: '/appointments/:guestBookingId/match', ...DETAIL },
    'new-location': { path: '/settings/locations/new' },
    'edit-location': { path: '/settings/locations/:locationId', viewports: ['tall'] },
    'schedule-conflicts': { path: '/settings/locations/:locationId/conflicts', ...DETAIL },
    'change-log': { path: '/settings/changes', ...LIST },
    export: { path: '/settings/export' },
    services: { path: '/settings/services', ...LIST },
    'service-sheet': { path: '/settings/services', taps: ['Add service'] },
    checklist: { path: '/settings/checklist', ...DETAIL },
    staff: { path: '/staff', ...DETAIL, hasSendStatus: true },
    'invite-staff': { path: '/staff/invite' },
    'staff-member': { path: '/staff/:staffId', ...DETAIL },
    'join-garage': { path: '/setup', account: 'userWithoutGarage', overrideApi: closeGarageSignUp },
    setup: { path: '/setup', account: 'userWithoutGarage', viewports: ['tall'] },
  }),
  ...defineArea('sms', 'admin', {
    receipts: { path: '/jobs/:jobId', taps: ['Activity'], overrideApi: setSmsReceipts },
    refusals: { path: '/jobs/:jobId', taps: ['Activity'], overrideApi: setSmsRefusals },
    reply: { path: '/jobs/:jobId/messages', overrideApi: markRepliesAsSms },
    'blocked-job': { path: '/jobs/:jobId', overrideApi: blockCustomerPhones },
    'blocked-thread': { path: '/jobs/:jobId/messages', overrideApi: blockCustomerPhones },
    'blocked-customer': {
      path: '/customers/:customerId',
      taps: ['Details'],
      overrideApi: blockCustomerPhones,
    },
    'blocked-follow-ups': {
      path: '/garage/customers?segment=follow-ups',
      overrideApi: blockCustomerPhones,
    },
    'blocked-profile': { path: '/profile', account: 'owner', overrideApi: blockCustomerPhones },
  }),
  ...defineArea('import', 'admin', {
    customers: { path: '/import/customers' },
    parts: { path: '/import/parts' },
    preview: {
      path: '/import/parts',
      taps: ['Choose a file'],
      csv: 'SKU,Name,Qty,Bin\nAF-100,Air filter,4,A1\nCF-200,Cabin filter,many,A2',
    },
    columns: { path: '/import/parts', taps: ['Choose a file'], csv: UNKNOWN_PRICE_CSV },
    'column-sheet': {
      path: '/import/parts',
      taps: ['Choose a file', 'Price: Choose a column. Not used yet: Counter'],
      csv: UNKNOWN_PRICE_CSV,
    },
    'service-history': { path: '/import/service_history' },
    'log-entries': {
      path: '/import/log_entries?vehicleId=:vehicleId',
      account: 'owner',
      ...DETAIL,
    },
    question: {
      path: '/import/log_entries?vehicleId=:vehicleId',
      account: 'owner',
      taps: ['Choose a file'],
      csv: 'Date,Description,Odometer\n03/04/2024,Oil change,90000',
    },
  }),
  ...defineArea('owner', 'owner', {
    home: { path: '/owner/home', ...TAB },
    vehicles: { path: '/owner/vehicles', ...TAB },
    garages: { path: '/owner/garages', ...TAB },
    'near-me': { path: '/owner/garages', taps: ['Near me'] },
    bookings: { path: '/owner/bookings', ...TAB },
    job: { path: '/repairs/:jobId', ...TALL_DETAIL },
    'decline-dialog': { path: '/repairs/:jobId', taps: ['Decline'] },
    'job-delivered': { path: '/repairs/:deliveredJobId', ...TALL_DETAIL },
    'approved-work-sheet': { path: '/repairs/:deliveredJobId', taps: [/^Approved work/] },
    'invoice-sheet': { path: '/repairs/:deliveredJobId', taps: ['Invoice'] },
    'estimate-version-sheet': { path: '/repairs/:deliveredJobId', taps: [/^You approved/] },
    'job-not-found': { path: '/repairs/:readyJobId', expectedConsolePattern: /status of 404/ },
    'review-sheet': { path: '/repairs/:deliveredJobId', taps: [/^4 stars/] },
    messages: { path: '/repairs/:jobId/messages', ...LIST },
    'new-vehicle': { path: '/vehicles/new' },
    vehicle: { path: '/vehicles/:vehicleId', ...LIST, viewports: ['tall'] },
    'vehicle-in-garage': { path: '/owner/vehicles', taps: [/Needs your approval/] },
    'log-entry-sheet': { path: '/vehicles/:vehicleId', taps: ['Add own log entry'] },
    'reminder-sheet': { path: '/vehicles/:vehicleId', taps: ['Add reminder'] },
    'odometer-sheet': { path: '/vehicles/:vehicleId', taps: [/^Update odometer/] },
    'edit-vehicle': { path: '/vehicles/:vehicleId/edit', ...DETAIL },
    reminders: { path: '/reminders', ...LIST },
    garage: { path: '/garages/:locationId', ...TALL_DETAIL },
    'garage-search': { path: '/bookings/new', ...LIST },
    'new-booking': { path: '/bookings/new?locationId=:locationId&vehicleId=:vehicleId', ...LIST },
    booking: { path: '/bookings/:bookingId', ...DETAIL },
    reschedule: { path: '/bookings/:bookingId/reschedule', ...DETAIL },
  }),
  ...defineArea('account', 'owner', {
    notifications: { path: '/notifications', ...LIST },
    profile: { path: '/profile' },
    'edit-profile': { path: '/profile/edit' },
    'confirm-phone': { path: '/profile/confirm-phone' },
    'change-email': { path: '/profile/email' },
    'change-password': { path: '/profile/password' },
    'delete-account': { path: '/profile/delete' },
    'delete-sheet': { path: '/profile/delete', taps: ['Delete my account'] },
    'admin-profile': { path: '/profile', account: 'admin' },
    'close-garage-sheet': { path: '/profile/delete', account: 'admin', taps: [/Close the garage/] },
  }),
  ...defineArea('auth', null, {
    welcome: { path: '/welcome' },
    'welcome-invite-only': { path: '/welcome', overrideApi: closeGarageSignUp },
    'sign-in': { path: '/sign-in' },
    'sign-up': { path: '/sign-up' },
    'sign-up-owner': { path: '/welcome', taps: [/I own a vehicle/] },
    'sign-up-invalid': { path: '/sign-up', taps: ['Sign up'] },
    'forgot-password': { path: '/forgot-password' },
    'reset-password': { path: '/reset-password/alex@example.com' },
  }),
  ...defineArea('tracking', null, {
    job: { path: '/t/:trackingToken', ...DETAIL },
    messages: { path: '/t/:trackingToken/messages', ...LIST },
    quote: { path: '/t/:sentQuoteToken', viewports: ['tall'] },
    'accepted-quote': { path: '/t/:acceptedQuoteToken' },
    'quote-booking': { path: '/t/:acceptedQuoteToken/book', viewports: ['tall'] },
    'invalid-link': { path: '/t/unknown', expectedConsolePattern: /status of 404/ },
    'booking-page': { path: '/book/:locationId', ...DETAIL },
    'guest-booking': { path: '/b/:guestToken', ...DETAIL },
    'shared-job': { path: '/s/:shareToken', ...DETAIL },
  }),
];
