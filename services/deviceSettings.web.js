// A page cannot open the browser's settings, so screens explain where to find them.
export const canOpenDeviceSettings = false;

export function openDeviceSettings() {}
