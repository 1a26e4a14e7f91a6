import { createRequire } from 'node:module';
import { MINUTE_MS } from '../../domain/limits.js';
import { CODE_LIFETIME_MS } from '../../domain/signIn.js';
import { printsCodes } from '../config/signInMethods.js';
import { sendBySmtp } from '../mail/smtp.js';
import { callOutside } from './outsideCalls.js';

const MESSAGES = createRequire(import.meta.url)('../../i18n/messages/auth.json').delivery;

const compose = (name, code) =>
  MESSAGES[name].replace('{code}', code).replace('{minutes}', CODE_LIFETIME_MS / MINUTE_MS);

// An address with {to} and {text} in it suits gateways such as Kannel. Any other is posted JSON.
async function sendText({ SMS_URL, SMS_TOKEN }, { to, code }) {
  const text = compose('text', code);
  const headers = SMS_TOKEN ? { authorization: `Bearer ${SMS_TOKEN}` } : {};
  if (SMS_URL.includes('{to}')) {
    const url = SMS_URL.replace('{to}', encodeURIComponent(to)).replace('{text}', encodeURIComponent(text));
    return callOutside(url, { headers });
  }
  return callOutside(SMS_URL, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify({ to, text }),
  });
}

/** Makes `deliverCode({ channel, to, code })`, which rejects when the code could not be handed over. */
export function createCodeDelivery(settings) {
  return async function deliverCode({ channel, to, code }) {
    if (channel === 'phone') await sendText(settings, { to, code });
    else if (printsCodes(settings)) console.log(`Sign-in code for ${to}: ${code}`);
    else if (settings.SMTP_URL)
      await sendBySmtp(settings, { to, subject: compose('subject', code), text: compose('email', code) });
    else throw new Error('Set SMTP_URL to send sign-in codes.');
  };
}
