export const CODE_LENGTH = 6;

/** Returns the digits after an edit. A whole code that is pasted or autofilled replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const insertedCode = /\b\d{3}[\s-]?\d{3}\b/.exec(insertedText)?.[0];
  return (insertedCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
