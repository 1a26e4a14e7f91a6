import { favoriteCommands } from './commands/favorite.js';
import { profileCommands } from './commands/profile.js';
import { reportCommands } from './commands/report.js';
import { requestCommands } from './commands/request.js';
import { reviewCommands } from './commands/review.js';
import { skinCommands } from './commands/skin.js';
import { staffCommands } from './commands/staff.js';
import { ticketCommands } from './commands/ticket.js';

/**
 * Every write that the app can queue. The names and payloads are stored on phones, so they must stay readable.
 * A command has a `schema`, a `subject(payload)` within which order holds, a `request(payload, photoUrls, writeId)`
 * and the resources that it `affects`. It may also have:
 * - `photos(payload)`: the files on the device to upload first.
 * - `replacesEarlier`: it says all that is wanted for its subject, so earlier unsent writes are dropped.
 * - `settledBy`: the refusals that end it. Any other refusal keeps it, for the user to edit or discard.
 * - `stepsAsideIfRefused`: once refused, it no longer blocks later writes for its subject.
 */
export const commands = {
  ...favoriteCommands,
  ...profileCommands,
  ...reportCommands,
  ...requestCommands,
  ...reviewCommands,
  ...skinCommands,
  ...staffCommands,
  ...ticketCommands,
};
