import { MailError } from '../src/services/mailer';

/** Calls `getAccount` and converts its failure, such as a locked keychain, to a MailError. */
export async function loadMailAccount(getAccount) {
  try {
    return await getAccount();
  } catch (error) {
    throw new MailError('notConfigured', error.message);
  }
}
