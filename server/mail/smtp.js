const TIMEOUT_MS = 10_000;

/** Hands one nodemailer message to the operator's mail server, and rejects unless that takes it. */
export async function sendBySmtp({ SMTP_URL, MAIL_FROM }, message) {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  await transport.sendMail({ from: MAIL_FROM, ...message }).finally(() => transport.close());
}
