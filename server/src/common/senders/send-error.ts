/** `message` names the cause, and contains no recipient, message text, URL or credentials. */
export class SendError extends Error {
  // A private field, so that no log serializer can read it.
  readonly #responseText: string;

  constructor(message: string, responseText = '') {
    super(message);
    this.#responseText = responseText;
  }

  /** The remote server's response, which can contain personal data. */
  getResponseText(): string {
    return this.#responseText;
  }
}

/** The gateway rejected the device token permanently, so a retry cannot succeed. */
export class InvalidPushTokenError extends SendError {}
