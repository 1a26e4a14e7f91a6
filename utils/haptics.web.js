// A page that buzzes at every tap feels broken, so the web app stays still.
const still = () => {};

export const haptics = {
  light: still,
  medium: still,
  tick: still,
  success: still,
  warning: still,
  alarm: still,
};
