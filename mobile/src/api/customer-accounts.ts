import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useAppRuntime } from '@/context/app-runtime';
import { readData } from './client';
import { createListKey } from './query-keys';
import type {
  AllocationInput,
  CustomerAccount,
  CustomerPayment,
  CustomerPaymentInput,
  CustomerRefundInput,
  Job,
  PaymentCorrectionInput,
  PaymentInput,
  PaymentPreview,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, type PagedQuery, useApiQuery, usePagedQuery } from './use-api-query';

export function useCustomerAccount(id: string): ApiQuery<CustomerAccount> {
  return useApiQuery(createListKey('customer_account', 'account', { id }), (api) =>
    api.GET('/customers/{id}/account', { params: { path: { id } } }),
  );
}

export function useCustomerPayments(id: string): PagedQuery<CustomerPayment> {
  return usePagedQuery(createListKey('customer_account', 'payments', { id }), (api, cursor) =>
    api.GET('/customers/{id}/payments', { params: { path: { id }, query: { cursor } } }),
  );
}

/**
 * Sends no request while `body` is null. A change of `openInvoices` refetches it, and an `invoice`
 * event does not, because that would resend a `body` that exceeds the new balances.
 */
export function usePaymentPreview(
  id: string,
  openInvoices: CustomerAccount['openInvoices'],
  body: AllocationInput | null,
): ApiQuery<PaymentPreview> {
  const { api } = useAppRuntime();
  const params = { path: { id } };
  return useQuery({
    queryKey: createListKey('payment_preview', 'allocations', { id, openInvoices, body }),
    queryFn: body
      ? () => readData(api.POST('/customers/{id}/payments/preview', { body, params }))
      : skipToken,
    placeholderData: body ? keepPreviousData : undefined,
    gcTime: 0,
  });
}

export function useReceivePayment(id: string): ApiMutation<CustomerPaymentInput, CustomerPayment> {
  return useApiMutation(['invoice', 'job'], (api, body, header) =>
    api.POST('/customers/{id}/payments', { body, params: { path: { id }, header } }),
  );
}

export function useApplyCredit(id: string): ApiMutation<AllocationInput, CustomerAccount> {
  return useApiMutation(['invoice', 'job'], (api, body, header) =>
    api.POST('/customers/{id}/credit-allocations', { body, params: { path: { id }, header } }),
  );
}

export function useRefundCustomer(id: string): ApiMutation<CustomerRefundInput, CustomerAccount> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/customers/{id}/refunds', { body, params: { path: { id }, header } }),
  );
}

export function useRecordDeposit(id: string): ApiMutation<PaymentInput, Job> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/deposits', { body, params: { path: { id }, header } }),
  );
}

export function useCorrectPayment(
  id: string,
): ApiMutation<PaymentCorrectionInput, CustomerPayment> {
  return useApiMutation(['invoice', 'job'], (api, body, header) =>
    api.POST('/payments/{id}/corrections', { body, params: { path: { id }, header } }),
  );
}
