// A browser has no keychain. The content security policy keeps other scripts off this origin.
const KEY = 'session';

export const readSessionText = async () => localStorage.getItem(KEY);
export const writeSessionText = async (text) => localStorage.setItem(KEY, text);
export const removeSessionText = async () => localStorage.removeItem(KEY);
