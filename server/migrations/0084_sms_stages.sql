-- The stages that send an SMS. awaiting_approval always sends one, so it is not stored.
ALTER TABLE garages ADD COLUMN sms_stages text[] NOT NULL
  DEFAULT '{received,inspection,in_progress,quality_check,ready,delivered,cancelled}';
