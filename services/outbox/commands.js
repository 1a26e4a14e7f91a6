import { favoriteCommands } from './commands/favorite.js';
import { profileCommands } from './commands/profile.js';
import { reportCommands } from './commands/report.js';
import { requestCommands } from './commands/request.js';
import { reviewCommands } from './commands/review.js';
import { skinCommands } from './commands/skin.js';
import { staffCommands } from './commands/staff.js';
import { ticketCommands } from './commands/ticket.js';

/** Every write that the app can queue. The names and payloads are stored on phones, so they must stay readable. */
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
