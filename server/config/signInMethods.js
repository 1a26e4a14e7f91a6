const CREDENTIALS = {
  email: ['SMTP_URL'],
  phone: ['SMS_URL'],
  google: ['PUBLIC_URL', 'GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  apple: [
    'PUBLIC_URL',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY',
    'APPLE_SERVICES_ID',
    'APPLE_BUNDLE_ID',
  ],
};

/** Whether email codes go to standard output, for want of a mail server. Never in production. */
export const printsCodes = (settings) => !settings.SMTP_URL && settings.NODE_ENV !== 'production';

export function hasCredentials(method, settings) {
  if (method === 'email' && printsCodes(settings)) return true;
  return CREDENTIALS[method]?.every((name) => settings[name]) ?? false;
}

/** The methods that the remote config enables and that this server has credentials for. */
export function offeredMethods(config, settings) {
  return config.signInMethods.filter((method) => hasCredentials(method, settings));
}
