/**
 * Exchanges UTF-8 text files with other apps.
 *
 * @typedef {object} Files
 * @property {(fileName: string, text: string) => Promise<void>} shareTextFile Offers `text` as a
 *   JSON file. Resolves whether or not the user chose a target, because the share sheet does not
 *   report it. Rejects when the file cannot be written or offered.
 * @property {(options: { maxBytes: number }) => Promise<string | null>} pickTextFile Resolves the
 *   text of the picked file, which may start with a byte order mark, or null when the user cancels.
 *   Rejects with a FileError.
 */

export class FileError extends Error {
  /**
   * @param {'tooLarge' | 'unreadable'} code `tooLarge`: the size exceeds `maxBytes` and the file was
   *   not read. `unreadable`: the picker or the read failed.
   * @param {string} detail Technical description of the cause.
   */
  constructor(code, detail) {
    super(`File access failed (${code}): ${detail}`);
    this.name = 'FileError';
    this.code = code;
  }
}
