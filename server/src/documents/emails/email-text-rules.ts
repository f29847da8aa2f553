import type { DocumentEmailInput } from './document-emails.schemas.js';

const INTRODUCTION_BY_KIND: Record<DocumentEmailInput['kind'] | 'quote', string> = {
  quote: 'Our quote for the work on your vehicle is attached.',
  estimate: 'Our estimate for the work on your vehicle is attached.',
  invoice: 'Thank you for choosing us. Your invoice is attached.',
  credit_note: 'We have credited your invoice. The credit note is attached.',
  receipt: 'Your receipt is attached. Please keep it for your records.',
  statement: 'The statement of your account with us is attached.',
};

interface EmailFields {
  kind: DocumentEmailInput['kind'];
  documentTitle: string;
  customerName: string;
  garageName: string;
}

/** Returns the subject as `title`, and the plain-text body. */
export function composeDocumentEmail({
  kind,
  documentTitle,
  customerName,
  garageName,
}: EmailFields): { title: string; text: string } {
  const isQuote = kind === 'estimate' && documentTitle.startsWith('Quote');
  const paragraphs = [
    `Hello ${customerName},`,
    INTRODUCTION_BY_KIND[isQuote ? 'quote' : kind],
    'If you have any questions, just reply to this email.',
    `Kind regards,\n${garageName}`,
  ];
  return { title: `${documentTitle} from ${garageName}`, text: paragraphs.join('\n\n') };
}
