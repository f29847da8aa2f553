import { useIsFocused } from '@react-navigation/native';
import type { ApiClient, ApiResponse } from './client';
import { getCsvOptions } from './exports';
import { createListKey } from './query-keys';
import type {
  BilledLabour,
  CustomerBalance,
  EstimateAnswer,
  HeldDeposit,
  HoursReport,
  ReceivablesReport,
  SalesEntry,
  SalesReport,
  TakingsPayment,
  TakingsReport,
  TimeEntry,
} from './schema.generated';
import { type ApiFile, useApiFile } from './use-api-file';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

export type ReportName = 'takings' | 'sales' | 'receivables';
export type ReportFilter = ListFilter<'getSalesReport'>;

/** Runs only while its tab is focused, because a mounted tab would refetch after every change. */
function useReportQuery<Report>(
  name: ReportName | 'hours',
  filter: ReportFilter,
  sendRequest: (api: ApiClient) => ApiResponse<Report>,
): ApiQuery<Report> {
  return useApiQuery(createListKey('insights', name, filter), sendRequest, {
    enabled: useIsFocused(),
  });
}

export function useTakingsReport(query: ReportFilter): ApiQuery<TakingsReport> {
  return useReportQuery('takings', query, (api) =>
    api.GET('/reports/takings', { params: { query } }),
  );
}

export function useSalesReport(query: ReportFilter): ApiQuery<SalesReport> {
  return useReportQuery('sales', query, (api) => api.GET('/reports/sales', { params: { query } }));
}

export function useReceivablesReport(
  query: ListFilter<'getReceivablesReport'>,
): ApiQuery<ReceivablesReport> {
  return useReportQuery('receivables', query, (api) =>
    api.GET('/reports/receivables', { params: { query } }),
  );
}

export function useHoursReport(query: ReportFilter): ApiQuery<HoursReport> {
  return useReportQuery('hours', query, (api) => api.GET('/reports/hours', { params: { query } }));
}

export function useClockedEntries(filter: ListFilter<'listClockedEntries'>): PagedQuery<TimeEntry> {
  return usePagedQuery(createListKey('insights', 'clocked_entries', filter), (api, cursor) =>
    api.GET('/reports/hours/clocked', { params: { query: { ...filter, cursor } } }),
  );
}

export function useBilledLabour(filter: ListFilter<'listBilledLabour'>): PagedQuery<BilledLabour> {
  return usePagedQuery(createListKey('insights', 'billed_labour', filter), (api, cursor) =>
    api.GET('/reports/hours/billed', { params: { query: { ...filter, cursor } } }),
  );
}

export function useHoursFile(query: ReportFilter, baseName: string): ApiFile {
  return useApiFile({ name: `${baseName}.csv`, mimeType: MIME_TYPES.csv }, (api) =>
    api.GET('/reports/hours/csv', {
      params: { query: { ...query, ...getCsvOptions() } },
      parseAs: 'arrayBuffer',
    }),
  );
}

export function useTakingsPayments(
  filter: ListFilter<'listTakingsPayments'>,
): PagedQuery<TakingsPayment> {
  return usePagedQuery(createListKey('insights', 'payments', filter), (api, cursor) =>
    api.GET('/reports/takings/payments', { params: { query: { ...filter, cursor } } }),
  );
}

export function useSalesEntries(filter: ListFilter<'listSalesEntries'>): PagedQuery<SalesEntry> {
  return usePagedQuery(createListKey('insights', 'sales_entries', filter), (api, cursor) =>
    api.GET('/reports/sales/entries', { params: { query: { ...filter, cursor } } }),
  );
}

export function useEstimateAnswers(filter: ReportFilter): PagedQuery<EstimateAnswer> {
  return usePagedQuery(createListKey('insights', 'estimate_answers', filter), (api, cursor) =>
    api.GET('/reports/sales/estimates', { params: { query: { ...filter, cursor } } }),
  );
}

/** Adds `id`, which `PagedList` uses as the key. */
export function useCustomerBalances(
  filter: ListFilter<'listCustomerBalances'>,
): PagedQuery<CustomerBalance & { id: string }> {
  return usePagedQuery(createListKey('insights', 'balances', filter), async (api, cursor) => {
    const { data, ...result } = await api.GET('/reports/receivables/customers', {
      params: { query: { ...filter, cursor } },
    });
    return {
      ...result,
      data: data && {
        ...data,
        items: data.items.map((item) => ({ ...item, id: item.customerId })),
      },
    };
  });
}

export function useHeldDeposits(filter: ListFilter<'listHeldDeposits'>): PagedQuery<HeldDeposit> {
  return usePagedQuery(createListKey('insights', 'deposits', filter), (api, cursor) =>
    api.GET('/reports/receivables/deposits', { params: { query: { ...filter, cursor } } }),
  );
}

export function useReportFile(
  reportName: ReportName,
  format: keyof typeof MIME_TYPES,
  query: ReportFilter,
  baseName: string,
): ApiFile {
  return useApiFile({ name: `${baseName}.${format}`, mimeType: MIME_TYPES[format] }, (api) =>
    api.GET(`/reports/${reportName}/${format}`, {
      params: { query: { ...query, ...(format === 'csv' && getCsvOptions()) } },
      parseAs: 'arrayBuffer',
    }),
  );
}
