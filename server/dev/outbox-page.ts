import escapeHtml from 'escape-html';
import type { RequestHandler } from 'express';
import type { MailAttachment } from '../src/common/senders/senders.js';
import type { Outbox, OutboxMessage } from './outbox.js';

function renderAttachmentLink({ fileName, content }: MailAttachment): string {
  const name = escapeHtml(fileName);
  return `<a download="${name}" href="data:application/pdf;base64,${content.toString('base64')}">${name}</a>`;
}

function renderRow({ channel, recipient, title = '', text, attachment }: OutboxMessage): string {
  const cells = [channel, recipient, title, text].map((value) => `<td>${escapeHtml(value)}</td>`);
  return `<tr>${cells.join('')}<td>${attachment ? renderAttachmentLink(attachment) : ''}</td></tr>`;
}

function renderPage(messages: OutboxMessage[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <meta name="color-scheme" content="dark">
    <title>Baylight outbox</title>
    <style>
      body { font: 15px system-ui; margin: 24px }
      th, td { padding: 8px 16px 8px 0; text-align: left; vertical-align: top; white-space: pre-wrap }
    </style>
    <h1>Outbox</h1>
    <p>Messages since the server started, newest first. Reload to update.</p>
    <table>
      <tr><th>Channel</th><th>To</th><th>Title</th><th>Text</th><th>Attachment</th></tr>
      ${messages.toReversed().map(renderRow).join('')}
    </table>`;
}

/** Serves the outbox as a page, or the messages to `?recipient=` to a client that accepts only JSON. */
export function createOutboxHandler(outbox: Outbox): RequestHandler {
  return (request, response) => {
    response.format({
      html: () => response.send(renderPage(outbox.messages)),
      json: () =>
        response.json(
          outbox.messages.filter(({ recipient }) => recipient === request.query.recipient),
        ),
    });
  };
}
