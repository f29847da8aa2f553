ALTER TABLE notifications
  ADD receipt_status text CHECK (receipt_status IN ('delivered', 'undelivered')),
  -- Replaces `id` as the gateway's message ID when an undelivered SMS is resent.
  ADD resend_id uuid;
CREATE UNIQUE INDEX ON notifications (resend_id) WHERE resend_id IS NOT NULL;
CREATE INDEX ON notifications (destination, sent_at) WHERE channel = 'sms';

ALTER TABLE messages ADD is_sms boolean NOT NULL DEFAULT false;

-- The numbers that replied STOP. A block applies to every garage, and to codes.
CREATE TABLE sms_blocks (
  phone text PRIMARY KEY,
  blocked_at timestamptz(3) NOT NULL
);

-- Recent inbound SMS without their text, to detect a repeated callback and to limit answers.
CREATE TABLE sms_replies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text NOT NULL,
  gateway_reply_id text,
  is_answered boolean NOT NULL DEFAULT false,
  received_at timestamptz(3) NOT NULL,
  UNIQUE (phone, gateway_reply_id)
);
