import { defineThreadTask } from '../common/worker-threads/thread-task.js';
import { parseCustomers, readLookupKeys } from './customer-parser.js';
import { parseHistory } from './history-parser.js';
import { parseLogEntries } from './log-entry-parser.js';
import { parseParts } from './part-parser.js';

export const parseCustomerFile = defineThreadTask(parseCustomers);
export const parseHistoryFile = defineThreadTask(parseHistory);
export const parseLogFile = defineThreadTask(parseLogEntries);
export const parsePartFile = defineThreadTask(parseParts);
export const readCustomerKeys = defineThreadTask(readLookupKeys);
