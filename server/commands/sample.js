import { removeSamples } from '../samples/index.js';
import { withContext } from './withContext.js';

async function remove(context) {
  const { removed, kept, settings, hadModerator } = await removeSamples(context);
  const counts = Object.entries(removed).filter(([, count]) => count > 0);
  const tally = counts.map(([kind, count]) => `${kind} ${count}`).join(', ');
  console.log(counts.length > 0 ? `Removed sample content: ${tally}.` : 'There is no sample content.');
  if (hadModerator) console.log('Deleted the sample moderator. Add your own with "moderator add EMAIL".');
  if (settings.length > 0) console.log(`Back to their defaults: ${settings.join(', ')}.`);
  if (kept.length > 0) console.log(`Kept, because staff rewrote them: ${kept.join(', ')}.`);
}

export function addSampleCommands(program) {
  program
    .command('sample')
    .description('manage the sample content')
    .command('remove')
    .description('remove it for good, keeping what you added or changed')
    .action(withContext(remove));
}
