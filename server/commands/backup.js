import { OperatorError } from '../errors.js';
import { countBorrowedMedia } from '../media/ownership.js';
import { withContext } from './withContext.js';

const MISSING_SHOWN = 5;

const describe = ({ rows, files }) =>
  `${rows.toLocaleString('en')} rows and ${files.toLocaleString('en')} media files`;

async function backUpTo(context, file, { overwrite }) {
  const { backUp } = await import('../backup/backUp.js');
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => interruption.abort());

  const { signal } = interruption;
  const { missing, ...totals } = await backUp(context, { file, overwrite, signal }).catch((error) => {
    throw signal.aborted ? new OperatorError('Stopped. No backup was written.') : error;
  });
  console.log(`Backed up ${describe(totals)} to ${file}.`);
  if (missing.length === 0) return;
  const examples = missing.slice(0, MISSING_SHOWN).join(', ');
  console.error(
    `Media records with no file in the store: ${missing.length} (${examples}). Check DATA_DIR or S3_URL.`,
  );
}

async function restoreFrom(context, file, { overwrite, takeOver }) {
  const { restore } = await import('../backup/restore.js');
  const archive = await restore(context, { file, overwrite, takeOver });
  console.log(`Restored ${describe(archive)} from the backup of ${archive.createdAt}.`);
  if (archive.deletedAgain > 0)
    console.log(`Accounts deleted since then, and now again: ${archive.deletedAgain}.`);
  const borrowed = await countBorrowedMedia(context.db);
  if (borrowed === 0) return;
  console.log(
    `Media that another database stored, which this one will never delete: ${borrowed}. ` +
      'If that database is retired, restore again with --overwrite --take-over.',
  );
}

export function addBackupCommands(program) {
  program
    .command('backup <file>')
    .description('write the database and media to one .tar.gz file; the server can keep running')
    .option('--overwrite', 'replace the file if it exists')
    .action(withContext(backUpTo, { ifMissing: 'refuse', migrates: false }));
  program
    .command('restore <file>')
    .description('load a backup into SQLite or PostgreSQL; stop every server first')
    .option('--overwrite', 'replace the data that is there')
    .option('--take-over', "the backup's database is retired: its files in the media store become this one's")
    .action(withContext(restoreFrom));
}
