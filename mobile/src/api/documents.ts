import type { ApiClient, ApiResponse } from './client';
import type { JobAccess } from './customer-jobs';
import type { DocumentEmail, DocumentEmailInput } from './schema.generated';
import { type ApiFile, useApiFile } from './use-api-file';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const STAFF_PATH_BY_KIND = {
  estimate: '/estimates/{id}/pdf',
  job_sheet: '/jobs/{id}/job-sheet/pdf',
  invoice: '/invoices/{id}/pdf',
  credit_note: '/credit-notes/{id}/pdf',
  receipt: '/payments/{id}/receipt/pdf',
  statement: '/customers/{id}/statement/pdf',
} as const;

export interface DocumentReference {
  kind: keyof typeof STAFF_PATH_BY_KIND;
  /** The job of a job sheet, the payment of a receipt, and the customer of a statement. */
  id: string;
  title: string;
  fileName: string;
  /** The inclusive dates of a statement. */
  range?: Pick<DocumentEmailInput, 'from' | 'to'>;
}

export type EmailableDocument = DocumentReference & Pick<DocumentEmailInput, 'kind'>;

/** Customers have only estimates, invoices and credit notes. */
function requestCustomerPdf(
  api: ApiClient,
  { kind, id }: DocumentReference,
  access: JobAccess,
): ApiResponse<ArrayBuffer> {
  const parseAs = 'arrayBuffer';
  if (kind === 'invoice') {
    return 'id' in access
      ? api.GET('/me/jobs/{id}/invoice/pdf', { params: { path: access }, parseAs })
      : api.GET('/tracking/{token}/invoice/pdf', { params: { path: access }, parseAs });
  }
  const collection = kind === 'estimate' ? 'estimates' : 'credit-notes';
  return 'id' in access
    ? api.GET(`/me/${collection}/{id}/pdf`, { params: { path: { id } }, parseAs })
    : api.GET(`/tracking/{token}/${collection}/{id}/pdf`, {
        params: { path: { ...access, id } },
        parseAs,
      });
}

/** A customer passes the `access` to the document's job. Staff pass none. */
export function useDocumentPdf(document: DocumentReference, access?: JobAccess): ApiFile {
  const { kind, id, fileName, range } = document;
  return useApiFile({ name: fileName, mimeType: 'application/pdf' }, (api) =>
    access
      ? requestCustomerPdf(api, document, access)
      : api.GET(STAFF_PATH_BY_KIND[kind], {
          params: { path: { id }, query: range },
          parseAs: 'arrayBuffer',
        }),
  );
}

/** The mutation takes the recipient's email address. */
export function useEmailDocument({
  kind,
  id,
  range,
}: EmailableDocument): ApiMutation<string, DocumentEmail> {
  return useApiMutation(['job', 'customer'], (api, recipientEmail, header) =>
    api.POST('/document-emails', {
      body: { kind, documentId: id, recipientEmail, ...range },
      params: { header },
    }),
  );
}
