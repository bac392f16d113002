import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { MailError } from '../src/services/mailer';
import { loadMailAccount } from './loadMailAccount';

function getMailResult(status) {
  // Android reports SENT whenever the mail app closes, whatever the user did in it.
  if (Platform.OS === 'android') return 'unconfirmed';
  if (status === MailComposerStatus.SENT) return 'sent';
  if (status === MailComposerStatus.CANCELLED) return 'cancelled';
  return 'unconfirmed';
}

function isAvailable() {
  return isAvailableAsync().catch(() => false);
}

/**
 * Creates a Mailer that opens the device's mail composer. An empty `editorAddress` leaves the
 * recipient for the user to enter.
 *
 * @param {() => Promise<import('../src/services/mailer').MailAccount>} getAccount
 * @returns {import('../src/services/mailer').Mailer}
 */
export function createComposerMailer(getAccount) {
  return {
    isAvailable,
    async compose(subject, body) {
      if (!(await isAvailable())) throw new MailError('notConfigured');
      const { editorAddress } = await loadMailAccount(getAccount);
      const recipients = editorAddress ? [editorAddress] : [];
      try {
        const { status } = await composeAsync({ recipients, subject, body, isHtml: false });
        return getMailResult(status);
      } catch (error) {
        throw new MailError('protocol', error.message);
      }
    },
  };
}
