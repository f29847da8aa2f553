import { unescape } from 'node:querystring';
import ICAL from 'ical.js';

const HEADERS = ['Name', 'Company', 'Mobile', 'Phone', 'Email', 'Address', 'Customer Note'];
const QUOTED_PRINTABLE_PATTERN = /;(?:ENCODING=)?QUOTED-PRINTABLE([^:\n]{0,99}:)((?:.*=\n)*.*)/gi;

function decodeQuotedPrintable(value: string): string {
  const urlEncodedValue = value.replaceAll('=\n', '').replaceAll('%', '%25').replaceAll('=', '%');
  return unescape(urlEncodedValue).replace(/\r?\n/g, '\\n');
}

/** Android exports version 2.1. ical.js reads neither its nameless parameters nor its encoding. */
function convertToVersion3(text: string): string {
  return text
    .replace(/^VERSION:2\.1/gim, 'VERSION:3.0')
    .replace(
      QUOTED_PRINTABLE_PATTERN,
      (_match, parameters: string, value: string) => parameters + decodeQuotedPrintable(value),
    )
    .replace(/^[\w.-]+;[^:\n"]*:/gm, (prefix) => prefix.replace(/;(?=[\w-]+[;:])/g, ';TYPE='));
}

function listValueParts(card: ICAL.Component, propertyName: string): string[] {
  return (card.getFirstProperty(propertyName)?.getValues() ?? []).flat().map(String);
}

function findPhone(card: ICAL.Component, typePattern: RegExp): string {
  const property = card
    .getAllProperties('tel')
    .find((phone) => typePattern.test(String(phone.getParameter('type'))));
  return String(property?.getValues()[0] ?? '').replace(/^tel:/, '');
}

function convertCard(card: ICAL.Component): string[] {
  const [lastName, firstName, middleName] = listValueParts(card, 'n');
  return [
    listValueParts(card, 'fn')[0] || [firstName, middleName, lastName].filter(Boolean).join(' '),
    listValueParts(card, 'org')[0] ?? '',
    findPhone(card, /cell|iphone/i),
    findPhone(card, /^(?!.*(cell|iphone|fax|pager))/i),
    listValueParts(card, 'email')[0] ?? '',
    listValueParts(card, 'adr').filter(Boolean).join(', '),
    listValueParts(card, 'note')[0] ?? '',
  ];
}

/** Returns a header row, and then one row for each card of `text`. */
export function readVcardTable(text: string): string[][] {
  const result: unknown[] = ICAL.parse(convertToVersion3(text.trim()));
  // ICAL.parse returns a single card without a list around it.
  const cards = result[0] === 'vcard' ? [result] : result.filter((card) => Array.isArray(card));
  return [HEADERS, ...cards.map((card) => convertCard(new ICAL.Component(card)))];
}
