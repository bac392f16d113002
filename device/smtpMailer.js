import { findInvalidAccountFields, MailError } from '../src/services/mailer';
import { loadMailAccount } from './loadMailAccount';
import { nativeTransport } from './smtp/nativeTransport';
import { sendMail } from './smtp/sendMail';

/**
 * Creates a Mailer that submits messages to the account's SMTP server.
 *
 * @param {() => Promise<import('../src/services/mailer').MailAccount>} getAccount Called on each
 *   use, so a change in the settings applies immediately.
 * @returns {import('../src/services/mailer').Mailer}
 */
export function createSmtpMailer(getAccount) {
  async function loadValidAccount() {
    const account = await loadMailAccount(getAccount);
    const invalidFields = findInvalidAccountFields(account);
    if (invalidFields.length > 0) {
      throw new MailError('notConfigured', `Missing or invalid: ${invalidFields.join(', ')}`);
    }
    return account;
  }

  return {
    async isAvailable() {
      try {
        await loadValidAccount();
        return true;
      } catch {
        return false;
      }
    },
    async compose(subject, body) {
      const account = await loadValidAccount();
      await sendMail({ transport: nativeTransport, account, subject, body });
      return 'sent';
    },
  };
}
