export const SMS_CALLBACK_SECRET = 'development-secret-of-sms-callbacks';
