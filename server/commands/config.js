import { z } from 'zod';
import { SIGN_IN_METHODS } from '../../domain/config.js';
import { email, text } from '../../domain/fields.js';
import { country } from '../config/country.js';
import { offeredMethods } from '../config/signInMethods.js';
import { readConfig, saveConfig } from '../config/store.js';
import { OperatorError } from '../errors.js';
import { withContext } from './withContext.js';

const listOf = (item) =>
  z
    .string()
    .transform((value) =>
      value
        .toLowerCase()
        .split(/[,;\s]+/)
        .filter(Boolean),
    )
    .pipe(z.array(item))
    .transform((items) => [...new Set(items)]);

const REGIONS = { schema: listOf(country), expects: 'two-letter country codes, such as US,GB' };
const PAGE_ADDRESS = {
  schema: z.union([z.url({ protocol: /^https$/ }), z.literal('')]),
  expects: 'an https:// address',
};
const KEYS = {
  signInMethods: { schema: listOf(z.enum(SIGN_IN_METHODS)), expects: `any of ${SIGN_IN_METHODS.join(',')}` },
  nearbyRegions: REGIONS,
  faceAnalysisRegions: REGIONS,
  pointsActive: { schema: z.string().trim().pipe(z.stringbool()), expects: 'true or false' },
  adTitle: { schema: text({ min: 0, max: 60 }), expects: 'up to 60 characters' },
  adText: { schema: text({ min: 0, max: 160 }), expects: 'up to 160 characters' },
  adLink: {
    schema: z.union([z.url({ protocol: /^https$/ }), z.string().regex(/^(\/(?!\/)\S*)?$/)]),
    expects: 'an https:// address, or a path in the app such as /learn',
  },
  privacyUrl: PAGE_ADDRESS,
  termsUrl: PAGE_ADDRESS,
  supportEmail: { schema: z.union([z.literal(''), email]), expects: 'an email address' },
};

function knownKey(typed) {
  const key = Object.keys(KEYS).find((name) => name.toLowerCase() === typed.toLowerCase());
  if (!key)
    throw new OperatorError(
      `There is no config key "${typed}". Use one of: ${Object.keys(KEYS).join(', ')}.`,
    );
  return key;
}

async function get({ db }, typedKey) {
  const config = await readConfig(db);
  if (typedKey) return console.log(String(config[knownKey(typedKey)]));
  for (const key of Object.keys(KEYS)) console.log(`${key} = ${config[key]}`);
}

async function set({ db, settings }, typedKey, typedValue) {
  const key = knownKey(typedKey);
  const { success, data: value } = KEYS[key].schema.safeParse(typedValue);
  if (!success)
    throw new OperatorError(`"${typedValue}" does not suit ${key}, which takes ${KEYS[key].expects}.`);
  await saveConfig(db, { [key]: value });
  console.log(`${key} = ${value}`);

  if (key !== 'signInMethods') return;
  const offered = offeredMethods({ signInMethods: value }, settings);
  const waiting = value.filter((method) => !offered.includes(method));
  if (waiting.length > 0)
    console.log(`Not offered until the server has its credentials: ${waiting.join(', ')}.`);
}

export function addConfigCommands(program) {
  const config = program.command('config').description('read or change the remote config');
  config
    .command('get [key]')
    .description('print one key, or all')
    .action(withContext(get, { ifMissing: 'refuse' }));
  config
    .command('set <key> <value>')
    .description('change a key; separate a list with commas')
    .action(withContext(set));
}
