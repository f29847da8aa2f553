ALTER TABLE notifications ADD CONSTRAINT notifications_failure_reason_check CHECK (failure_reason IN (
  'gateway_error', 'daily_limit', 'server_limit', 'premium_number', 'country_not_allowed',
  'phone_blocked', 'superseded'));
