// A browser has no keychain. The content security policy keeps other scripts off this origin.
const KEY = 'session';

export const readSessionText = async () => localStorage.getItem(KEY);
export const writeSessionText = async (text) => localStorage.setItem(KEY, text);
export const removeSessionText = async () => localStorage.removeItem(KEY);

const tokenIn = (text) => JSON.parse(text)?.token;

// When a person leaves in one tab, the others still hold their screens in memory, so they start again.
addEventListener('storage', ({ key, oldValue, newValue }) => {
  if (key === KEY && oldValue && tokenIn(oldValue) !== tokenIn(newValue)) location.reload();
});
