// The app imports each course record as encoded JSON text. One character of it stands for one entry
// of a shared table of text fragments, which more than halves the course's size in the bundle.

/** The code of fragment 0. The 20,992 codes from here are letters, which no tool alters. */
export const FIRST_FRAGMENT_CODE = 0x4e00;

/** Joins the stored table. JSON.stringify never writes this character. */
export const FRAGMENT_SEPARATOR = '\n';

export function decodeText(encodedText, fragments) {
  const parts = new Array(encodedText.length);
  for (let offset = 0; offset < parts.length; offset += 1) {
    parts[offset] = fragments[encodedText.charCodeAt(offset) - FIRST_FRAGMENT_CODE];
  }
  return parts.join('');
}
