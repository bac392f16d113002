/** Returns the Base64 encoding of the UTF-8 bytes of `text`. */
export function encodeBase64(text) {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
