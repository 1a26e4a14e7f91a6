import { email } from '../../domain/fields.js';
import { findOrCreateUser, findUserId, setModerator } from '../accounts/users.js';
import { OperatorError } from '../errors.js';
import { withContext } from './withContext.js';

function emailIdentity(address) {
  const result = email.safeParse(address);
  if (!result.success) throw new OperatorError(`"${address}" is not an email address.`);
  return { provider: 'email', subject: result.data };
}

async function add({ transact, now }, address) {
  const identity = emailIdentity(address);
  await transact(async (trx) => {
    const userId = await findOrCreateUser(trx, { ...identity, now: now() });
    await setModerator(trx, { userId, isModerator: true });
  });
  console.log(`${identity.subject} is a moderator.`);
}

async function remove({ db }, address) {
  const identity = emailIdentity(address);
  const userId = await findUserId(db, identity);
  if (!userId) throw new OperatorError(`No account signs in as ${identity.subject}.`);
  await setModerator(db, { userId, isModerator: false });
  console.log(`${identity.subject} is no longer a moderator.`);
}

export function addModeratorCommands(program) {
  const moderator = program.command('moderator').description('choose who sees the Staff tab');
  moderator.command('add <email>').description('make this address a moderator').action(withContext(add));
  moderator
    .command('remove <email>')
    .description('take the flag away')
    .action(withContext(remove, { ifMissing: 'refuse' }));
}
