// Takes the place of Expo Router's <Head> in the released web app (see metro.config.cjs). The router mounts its
// provider unasked, and the app sets the document's title by itself.
import { Fragment } from 'react';

export const Head = { Provider: Fragment };
