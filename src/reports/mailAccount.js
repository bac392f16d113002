export const DEFAULT_SMTP_PORT = 465;

/** Converts the strings of `settings.mail` into a MailAccount, with defaults for empty fields. */
export function toMailAccount(mailSettings, { password, defaultEditorAddress }) {
  const { host, port, user, fromAddress, editorAddress } = mailSettings;
  return {
    host,
    port: port === '' ? DEFAULT_SMTP_PORT : Number(port),
    user,
    password,
    fromAddress,
    editorAddress: editorAddress || defaultEditorAddress,
  };
}
