import { onReset } from './reset';

export const locale = {};
onReset(() => Object.assign(locale, { languageTag: 'en-US', regionCode: 'US' }));

export const localizationModule = { getLocales: () => [locale], useLocales: () => [locale] };
