/** @returns {import('../../src/services/secrets').Secrets} Secrets that last until the next reload. */
export function createMemorySecrets() {
  let mailPassword = null;

  return {
    async getMailPassword() {
      return mailPassword;
    },
    async setMailPassword(value) {
      mailPassword = value;
    },
    async deleteMailPassword() {
      mailPassword = null;
    },
  };
}
