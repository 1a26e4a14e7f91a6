const TIMEOUT_MS = 10_000;

/** Runs `work(transport)` with a nodemailer transport to the operator's mail server, and closes that afterwards. */
export async function withTransport({ SMTP_URL }, work) {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return work(transport).finally(() => transport.close());
}

/** Hands one message to the mail server, and rejects unless that takes it. */
export const sendBySmtp = (settings, message) =>
  withTransport(settings, (transport) => transport.sendMail({ from: settings.MAIL_FROM, ...message }));
