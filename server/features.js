import { authRoutes } from './auth/routes.js';
import { barcodeRoutes } from './barcodes/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { catalogCopyRoutes } from './catalogCopy/routes.js';
import { configRoutes } from './config/routes.js';
import { favoriteRoutes } from './favorites/routes.js';
import { learnRoutes } from './learn/routes.js';
import { mailRoutes } from './mail/routes.js';
import { mediaRoutes } from './media/routes.js';
import { profileRoutes } from './profile/routes.js';
import { reportRoutes } from './reports/routes.js';
import { requestRoutes } from './requests/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { sellerRoutes } from './sellers/routes.js';
import { skinRoutes } from './skin/routes.js';
import { staffProductRoutes } from './staffProducts/routes.js';
import { staffUserRoutes } from './staffUsers/routes.js';
import { ticketRoutes } from './tickets/routes.js';
import { warningRoutes } from './warnings/routes.js';

/** Each adds its routes, given the API and the context. */
export const FEATURES = [
  authRoutes,
  barcodeRoutes,
  catalogRoutes,
  catalogCopyRoutes,
  configRoutes,
  favoriteRoutes,
  learnRoutes,
  mailRoutes,
  mediaRoutes,
  profileRoutes,
  reportRoutes,
  requestRoutes,
  reviewRoutes,
  sellerRoutes,
  skinRoutes,
  staffProductRoutes,
  staffUserRoutes,
  ticketRoutes,
  warningRoutes,
];
