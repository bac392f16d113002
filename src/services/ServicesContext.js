import { createContext, useContext } from 'react';

/**
 * What an entry point hands to App.
 *
 * @typedef {object} Services
 * @property {Storage} storage
 * @property {Clock} clock
 * @property {Secrets} secrets
 * @property {Files} files
 * @property {Widgets} widgets
 * @property {(getAccount: () => Promise<MailAccount>) => Mailer} createSmtpMailer
 * @property {(getAccount: () => Promise<MailAccount>) => Mailer} createComposerMailer
 * @property {React.ComponentType} LottieView The player of lottie-react-native.
 * @property {string} editorAddress Default recipient of reports; may be empty.
 * @property {() => string[]} listDeviceLanguages ISO 639-1 codes, preferred language first.
 * @property {Billing} [billing] Without it, Buy and Restore report that the store is unavailable.
 */

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
