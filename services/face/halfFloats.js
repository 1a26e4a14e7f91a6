/** Base64 of finite little-endian IEEE 754 half-precision numbers, widened. Hermes has no Float16Array. */
export function decodeHalfFloats(base64) {
  const bytes = atob(base64);
  const values = new Float32Array(bytes.length / 2);
  for (let index = 0; index < values.length; index += 1) {
    const bits = bytes.charCodeAt(2 * index) | (bytes.charCodeAt(2 * index + 1) << 8);
    const exponent = (bits >> 10) & 0x1f;
    const fraction = (bits & 0x3ff) / 0x400;
    const magnitude = exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15);
    values[index] = bits & 0x8000 ? -magnitude : magnitude;
  }
  return values;
}
