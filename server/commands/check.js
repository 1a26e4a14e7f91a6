import { openContext } from '../context.js';
import { OperatorError } from '../errors.js';
import { createLog } from '../log.js';
import { readSettings } from '../settings.js';

const oneLine = (text) => text.replace(/\s+/g, ' ');

async function check() {
  const { DATABASE_CHECKS, SETTING_CHECKS } = await import('../check/findings.js');
  let blocking = 0;

  function report(subject, { isBlocking, problem, remedy }) {
    blocking += Number(isBlocking);
    console.log(oneLine([isBlocking ? 'BLOCKS' : 'ADVICE', `${subject}:`, problem, remedy].join(' ')).trim());
  }
  // A failure is a finding like any other, and the remaining checks still run.
  async function attempt(subject, remedy, work) {
    try {
      return await work();
    } catch (error) {
      const isExplained = error instanceof OperatorError;
      const problem = isExplained ? error.message : `It cannot be used (${error.message || error.code}).`;
      report(subject, { isBlocking: true, problem, remedy: isExplained ? '' : remedy });
    }
  }

  const settings = await attempt('Settings', '', () => readSettings(process.env));
  if (settings) {
    const opening = { ifMissing: 'refuse', files: null, log: createLog({ LOG_LEVEL: 'silent' }) };
    const context = await attempt('Database', 'Check DATABASE_URL or DATA_DIR.', () =>
      openContext(settings, opening),
    );
    for (const [subject, find] of Object.entries({ ...SETTING_CHECKS, ...(context && DATABASE_CHECKS) })) {
      await attempt(subject, 'Check its settings and permissions.', async () => {
        for await (const finding of find({ db: context?.db, settings, environment: process.env })) {
          report(subject, finding);
        }
      });
    }
    await context?.close();
  }

  console.log(blocking === 0 ? 'Ready to go live.' : `Not ready: ${blocking} to put right.`);
  if (blocking > 0) process.exitCode = 1;
}

export function addCheckCommand(program) {
  program.command('check').description('list what stands between this install and going live').action(check);
}
