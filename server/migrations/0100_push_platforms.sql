-- Null for a token that an app registered without its platform.
ALTER TABLE sessions ADD COLUMN push_platform text CHECK (push_platform IN ('ios', 'android'));
