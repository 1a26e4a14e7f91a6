import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const decodeQuoted = (encoded) =>
  decodeURIComponent(
    encoded
      .replaceAll('=\r\n', '')
      .replaceAll('%', '%25')
      .replace(/=([\dA-F]{2})/g, '%$1'),
  );

function readPart(source, type) {
  const [, encoding, body] = new RegExp(
    `Content-Type: ${type}.*\r\n.*Encoding: (.+)\r\n\r\n([^]*?)\r\n--`,
  ).exec(source);
  if (encoding === 'base64') return Buffer.from(body, 'base64').toString();
  return (encoding === '7bit' ? body : decodeQuoted(body)).replaceAll('\r\n', '\n');
}

function readMessage(source, envelope) {
  const lines = source
    .split('\r\n\r\n')[0]
    .replace(/\r\n(?=\s)/g, '')
    .split('\r\n');
  const headers = Object.fromEntries(lines.map((line) => /^([^:]+):\s*(.*)$/.exec(line).slice(1)));
  const to = envelope.rcptTo.map(({ address }) => address);
  return { to, headers, text: readPart(source, 'text/plain'), html: readPart(source, 'text/html') };
}

/**
 * A real SMTP server on loopback for the test `t`, which keeps news as `{ to, headers, text, html }`. `refusals` maps
 * an address to the code that it is refused with. After `goDown` the port is closed until `comeUp`.
 */
export async function mailboxFor(t) {
  const mailbox = { messages: [], refusals: {} };
  let server;
  let port = 0;

  async function comeUp() {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo({ address }, session, done) {
        const responseCode = mailbox.refusals[address];
        done(responseCode && Object.assign(new Error(`Not for ${address}`), { responseCode }));
      },
      async onData(stream, { envelope }, done) {
        mailbox.messages.push(readMessage(await text(stream), envelope));
        done();
      },
    });
    // A killed sender resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }
  const goDown = () => new Promise((resolve) => server.close(resolve));

  await comeUp();
  t.after(goDown);
  return Object.assign(mailbox, { url: `smtp://127.0.0.1:${port}`, goDown, comeUp });
}
