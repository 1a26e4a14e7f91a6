const resets = [];

/** Registers how a device stand-in returns to its state on a fresh phone, and does so now. */
export function onReset(reset) {
  resets.push(reset);
  reset();
}

export function resetDevice() {
  for (const reset of resets) reset();
}
