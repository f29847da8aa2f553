/** Shares the memory of `bytes`. A `Buffer` arrives in another thread as a plain `Uint8Array`. */
export function wrapInBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}
