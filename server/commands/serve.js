import closeWithGrace from 'close-with-grace';
import { offeredMethods } from '../config/signInMethods.js';
import { readConfig } from '../config/store.js';
import { openContext } from '../context.js';
import { OperatorError } from '../errors.js';
import { readSettings } from '../settings.js';

const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_CHECK_MS = 50;
const LISTEN_PROBLEMS = ['EADDRINUSE', 'EACCES', 'EADDRNOTAVAIL'];

async function prepareContent(context, { sample }) {
  const { hasSamples, loadSamples } = await import('../samples/index.js');
  if (context.settings.NODE_ENV !== 'production') return sample && loadSamples(context);

  if (await hasSamples(context)) {
    throw new OperatorError(
      'Sample content is still loaded. Run "skincare-verify sample remove", then start again.',
    );
  }
  if (sample)
    throw new OperatorError('Samples are not for production. Run "skincare-verify serve" without --sample.');
  if (offeredMethods(await readConfig(context.db), context.settings).length === 0) {
    context.log.warn('Nobody can sign in: codes are not printed in production. Set SMTP_URL to send them.');
  }
}

async function listen(app, { HOST, PORT }) {
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    if (!LISTEN_PROBLEMS.includes(error.code)) throw error;
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${error.code}). Set PORT or HOST to another.`);
  }
}

// A connection that was busy when closing began would otherwise be kept alive after its reply.
async function finishRequests(app) {
  const closingIdle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  await app.close().finally(() => clearInterval(closingIdle));
}

async function serve(options) {
  // A log on a full disk loses lines. It must not take the service down with it.
  process.stdout.on('error', () => {});
  // Loaded here so that the other commands start without the web framework.
  const [{ buildApp }, { startUpkeep }, { startMail }] = await Promise.all([
    import('../app.js'),
    import('../upkeep/index.js'),
    import('../mail/delivery.js'),
  ]);
  const context = await openContext(readSettings(process.env), { isServing: true });
  const app = buildApp(context);
  try {
    await prepareContent(context, options);
    await listen(app, context.settings);
  } catch (error) {
    await context.close();
    throw error;
  }

  const stopUpkeep = startUpkeep(context);
  const stopMail = startMail(context, { listeningOrigin: app.listeningOrigin });
  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: context.log }, async ({ err }) => {
    if (err) context.log.error({ err }, 'stopping after an unexpected error');
    await Promise.all([finishRequests(app), stopUpkeep(), stopMail()]);
    await context.close();
  });
  console.log(`Skincare Verify is running at ${app.listeningOrigin}`);
}

export function addServeCommand(program) {
  program
    .command('serve')
    .description('serve the API and the web app')
    .option('--sample', 'load the sample content into an empty database')
    .action(serve);
}
