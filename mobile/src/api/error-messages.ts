import { localizeSpelling } from '@/lib/spelling';
import { ApiError, type ErrorCode } from './api-error';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  NETWORK_ERROR: 'This needs a connection. Check your signal and try again.',
  TIMEOUT: 'That took too long. Check your signal and try again.',
  INTERNAL_ERROR: 'Something went wrong on our side. Please try again.',
  SERVICE_UNAVAILABLE: 'Baylight is unavailable right now. Try again in a moment.',
  APP_UPDATE_REQUIRED: 'This version of Baylight is too old. Update it to continue.',
  VALIDATION_FAILED: 'Check what you entered and try again.',
  PAYLOAD_TOO_LARGE:
    'That is more than 256 KB, too much to send at once. Shorten it and try again.',
  UNAUTHENTICATED: 'You have been signed out. Sign in again.',
  FORBIDDEN: 'Your account is not allowed to do this.',
  BILLING_RESTRICTED: 'This changes what the customer pays. Ask an advisor or admin to do it.',
  CHECK_IN_CHANGED: 'The check-in has just changed. Please read it and sign again.',
  INVALID_COMEBACK: 'Choose an earlier, delivered job for this vehicle.',
  NOT_FOUND: 'It may have been removed, or you no longer have access to it.',
  IDEMPOTENCY_KEY_REUSED: 'Your earlier attempt was saved after all. Check it before saving again.',

  INVALID_CREDENTIALS: 'That email and password don’t match.',
  EMAIL_TAKEN: 'This email already has an account. Sign in to it, or use another email.',
  INVALID_PHONE: 'Enter a full phone number, with its area code.',
  PHONE_NOT_SUPPORTED: 'We can’t text this number. Use a regular, local mobile number.',
  PHONE_BLOCKED: 'This number replied STOP to our texts. Reply START to one, then try again.',
  INVALID_CODE: 'That code isn’t right. Check the message and try again.',
  CODE_EXPIRED: 'That code no longer works. Send a new one.',
  SIGN_IN_LIMIT: 'That was 10 wrong passwords. Try again in 15 minutes, or reset your password.',
  SIGN_UP_LIMIT: 'One network can create 30 accounts a minute. Try again in a minute.',
  BOOKING_LIMIT: 'Too many tries for now. Try again in an hour, or call the garage.',
  MATCH_REQUIRED: 'Choose the customer and vehicle for this request first.',
  SERVER_CODE_LIMIT: 'We can’t text any more codes today. Try again tomorrow, or call the garage.',
  CODE_REQUEST_LIMIT: 'You can ask for 5 codes an hour. Try again later.',

  AMBIGUOUS_TOWN: 'Several towns have this name. Choose yours below, or type its region too.',
  UNKNOWN_TOWN: localizeSpelling(
    'We don’t know this town. Check the spelling, or add its coordinates below.',
  ),
  GARAGE_SIGN_UP_CLOSED:
    'New garages can’t sign up at the moment. Staff can still join with an invite code.',
  ALREADY_STAFF: 'This account already works at a garage.',
  DIFFERENT_ACCOUNTS: 'These customers use two different accounts, so they can’t be merged.',
  VEHICLE_TRANSFERRED: 'This vehicle has already gone to a new owner. Transfer it from their page.',
  DUPLICATE_CUSTOMER_PHONE: 'You already have a customer with this number.',
  VIN_MISMATCH: 'These vehicles have different VINs. If one is mistyped, correct it first.',
  DUPLICATE_PLATE: 'A vehicle with this plate is already on the list.',

  STAGE_CONFLICT: 'Someone else has just moved this job. Check its stage.',
  INVALID_STAGE_MOVE: 'The job can’t move to that stage from where it is now.',
  TRACKING_LINK_EXPIRED:
    'Links work for 90 days after a job is closed. Ask the garage if you need the details again.',

  CURRENCY_LOCKED: 'The currency can’t change after your first estimate or deposit.',
  HAS_OPEN_RECORDS: 'There is still an open job or booking. Finish or cancel it first.',
  HAS_RECORDS: 'This has a history with you, so it can’t be deleted. Archive it instead.',
  DUPLICATE_SERVICE_NAME: 'You already offer a service with this name.',
  DUPLICATE_SKU: 'This location already has a part with this SKU.',
  INSUFFICIENT_STOCK: 'There isn’t enough in stock. Only an admin can take it below zero.',

  DUPLICATE_SUPPLIER_NAME: 'You already have a supplier with this name.',
  ALREADY_ORDERED: 'A part here is already on order for its job. Check On order in Inventory.',
  SMS_NOT_PERMITTED: 'This customer doesn’t get texts. Call them instead.',
  SMS_TOO_LONG: 'That’s too long for one text. Emoji and symbols take extra room.',
  ORDER_CONFLICT: 'Someone else just changed this order. Check it and try again.',
  LINE_LIMIT: 'A job can have at most 200 lines.',
  TOTAL_LIMIT: 'That makes the total larger than Baylight can bill.',
  NOTHING_TO_SEND: 'There is no new work to send. Add a line first.',
  NOTHING_TO_APPROVE: 'This work has already been answered.',
  NOTHING_TO_REVISE: 'There is no declined work left to revise.',
  TOTAL_CHANGED: 'The work has just changed. Check the new total first.',
  ESTIMATE_NOT_PENDING: 'This estimate has changed or was already answered. Check the latest one.',
  JOB_INVOICED: 'This job already has an invoice. Void it first to change the work.',

  NO_APPROVED_LINES: 'The customer has to approve some work before you can invoice it.',
  UNPRICED_LINES: 'Some work has no price yet. An advisor needs to price it first.',
  UNAPPROVED_LINES: 'Some work isn’t approved yet. Decide on it before you invoice.',
  EXCEEDS_APPROVED_TOTAL: 'That change would raise the total that the customer approved.',
  JOB_CLOSED: 'This job is already closed.',
  INVALID_TIME_RANGE:
    'The end must be after the start, within 24 hours of it, and not in the future.',
  TIME_ENTRY_OVERLAP:
    'This person has other time in that period, or a running timer. Correct that first.',
  JOB_CANCELLED: localizeSpelling('This job is cancelled, so it can’t take a deposit.'),
  JOB_HAS_DEPOSITS: 'This job has a deposit. Choose whether it moves too.',
  INSUFFICIENT_CREDIT: 'That is more than the customer’s credit.',
  PAYMENT_REFUNDED: 'Part of this payment was refunded. Correct the refund first.',
  OVERPAYMENT: 'That is more than is owed.',
  REFUND_EXCEEDS_PAID: 'You can’t refund more than has been paid.',
  PROMISED_TIME_PAST: 'That promised time has passed. Choose a later one.',
  INVOICE_NUMBER_TOO_LOW: 'Choose a number higher than your latest invoice’s.',
  INVOICE_VOID: 'This invoice has been voided.',
  INVOICE_HAS_CREDIT_NOTES:
    'An invoice with a credit note can’t be voided. Credit the rest instead.',
  CREDIT_EXCEEDS_TOTAL: 'That is more than is left to credit on this invoice.',
  LINE_CREDITED: 'One of these items has been credited already.',
  NOTHING_TO_CREDIT: 'Nothing is left to credit on these items.',
  INVOICE_HAS_PAYMENTS: 'Refund the payments before you void this invoice.',

  SLOT_FULL: 'Every bay is taken at that time. Choose another time.',
  SLOT_UNAVAILABLE:
    'That time has passed, or the work won’t fit in opening hours. Choose another time.',
  INVALID_BOOKING_CHANGE: 'This booking has changed since you opened it. Check its status.',
  BOOKING_OUTSIDE_HOURS: 'The garage is closed at that time. Choose another time.',
  DUPLICATE_BOOKING: 'This vehicle already has a booking at that time.',
  BOOKING_RESCHEDULED: 'This booking has just been moved. Check its new time first.',
  BOOKING_HAS_JOB: 'This booking already has a job card.',
  ALREADY_REVIEWED: 'You have already rated this job.',
  JOB_NOT_DELIVERED: 'You can rate a job once the vehicle is back with you.',

  INVALID_IMAGE: 'That file isn’t a complete photo. Choose another one.',
  IMAGE_TOO_LARGE: 'A photo can be at most 15 MB and 50 megapixels.',
  MEDIA_STORE_FULL: 'The server has no room for more photos. Tell whoever runs Baylight for you.',
  UPLOAD_QUOTA_EXCEEDED:
    'Your photo storage is full. Ask whoever runs Baylight for you to add space.',
  PHOTO_LIMIT: 'A job can have at most 100 photos. Delete one to add another.',

  INVALID_INVITE: 'That code doesn’t work. It may have expired, or be for another email.',
  WRONG_PASSWORD: 'That isn’t your current password.',
  GARAGE_CLOSED: 'This garage is no longer on Baylight. Call them instead.',
  EMAIL_LIMIT: 'Your garage can send 300 emails a day. Send this another way, or try tomorrow.',
  MESSAGE_LIMIT: 'You can send 30 messages an hour. Try again later, or call the garage.',
  LAST_ADMIN: 'A garage needs an admin. Make someone else an admin first, or close the garage.',
  LAST_LOCATION: 'A garage needs a location. Add another one first, or close the garage.',
  LOCATION_ARCHIVED: 'That location is no longer open. Choose another one.',
  LOCATION_HAS_OPEN_JOBS: 'Deliver or cancel this location’s open jobs first.',
  LOCATION_HAS_STAFF: 'Someone works only here, or is invited to. Change that under Staff first.',
  DUPLICATE_INVITE: 'This person is already on your team or invited.',
  INVITE_LIMIT:
    'Each hour you can try 10 invite codes, or send 100 invites and 5 per person. Try again later.',

  UNREADABLE_FILE: 'We can’t read that file. Save it as CSV or XLSX and try again.',
  MISSING_COLUMNS: 'We couldn’t find the required columns in that file.',
  AMBIGUOUS_IMPORT: 'Some values can be read in two ways. Choose how to read them first.',
  IMPORT_TOO_LARGE:
    'A file can have at most 10 MB (100 MB unzipped) and 50,000 rows. Split it and import each part.',
  IMPORT_LIMIT: 'That’s a lot of files at once. Wait a minute, then try again.',
  PDF_LIMIT: 'That’s a lot of PDFs at once. Wait a minute, then try again.',
  PDF_TOO_LARGE: 'This is too long for one PDF. Shorten its text, or choose fewer dates.',
  QUOTE_NOT_CHECKED_IN: 'This is still a quote. Check the vehicle in first.',
  QUOTE_CHECKED_IN: 'The vehicle has been checked in, so this quote is now a job.',
  QUOTE_EXPIRED: 'This quote has expired. The garage can give it a new date.',
  QUOTE_LOST: 'This quote is closed. The garage can reopen it.',
  QUOTE_NOT_ACCEPTED: 'The quote needs to be accepted before a time is booked.',
  QUOTE_BOOKED: 'This quote already has a booking.',
  QUOTE_NOT_BOOKED: 'Parts can be ordered once the quote has a confirmed booking.',
  FINDING_ALREADY_QUOTED: 'This finding is already on the estimate.',
};

/** Returns the user-facing message for any thrown `error`. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this build does not know.
  const message = error instanceof ApiError ? ERROR_MESSAGES[error.code] : undefined;
  return message ?? 'That didn’t work. Please try again.';
}
