/** Writes to a context's localStorage before its next page loads, once, so that the app can later change it. */
function storeOnce(context, key, value) {
  const record = { key, text: JSON.stringify(value), mark: `seeded:${crypto.randomUUID()}` };
  return context.addInitScript(({ key, text, mark }) => {
    if (!location.protocol.startsWith('http') || localStorage.getItem(mark)) return;
    localStorage.setItem(key, text);
    localStorage.setItem(mark, 'yes');
  }, record);
}

export const skipOnboarding = (context) =>
  storeOnce(context, 'preferences', { version: 1, value: { disclaimerAck: true } });

export const storeSession = (context, { token, user }) => storeOnce(context, 'session', { token, user });
