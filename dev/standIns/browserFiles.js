import { FileError } from '../../src/services/files';

/** Resolves the File that the user selects, or null when the dialog is cancelled. */
function openFileDialog() {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** @type {import('../../src/services/files').Files} */
export const browserFiles = {
  async shareTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickTextFile({ maxBytes }) {
    const file = await openFileDialog();
    if (!file) return null;
    if (file.size > maxBytes) {
      throw new FileError('tooLarge', `size ${file.size} exceeds maxBytes ${maxBytes}`);
    }
    try {
      return await file.text();
    } catch (error) {
      throw new FileError('unreadable', error.message);
    }
  },
};
