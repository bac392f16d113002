import { useEffect, useState } from 'react';

import { useActions, useProgress } from '../../hooks/useProgress';
import { toMailAccount } from '../../reports/mailAccount';
import { findInvalidAccountFields } from '../../services/mailer';
import { useServices } from '../../services/ServicesContext';

/** Form state for the SMTP account. The password goes to secure storage, the rest to settings. */
export function useMailForm() {
  const { secrets, editorAddress } = useServices();
  const { updateSettings } = useActions();
  const storedSettings = useProgress((state) => state.settings.mail);
  const [storedPassword, setStoredPassword] = useState('');
  const [edits, setEdits] = useState({});
  const [invalidFields, setInvalidFields] = useState([]);

  useEffect(() => {
    // An unreadable password leaves the field empty, and validation then asks for it.
    secrets.getMailPassword().then(
      (password) => setStoredPassword(password ?? ''),
      () => {},
    );
  }, [secrets]);

  const storedValues = { ...storedSettings, password: storedPassword };
  const values = { ...storedValues, ...edits };

  /** Resolves to whether the form was valid. Without a server, only the editor's address counts. */
  const saveForm = async ({ requiresServer }) => {
    const { password, ...fields } = values;
    const mail = Object.fromEntries(
      Object.entries(fields).map(([name, text]) => [name, text.trim()]),
    );
    const account = toMailAccount(mail, { password, defaultEditorAddress: editorAddress });
    const isRequired = (name) => requiresServer || mail.host !== '' || Boolean(mail[name]);
    const nextInvalidFields = findInvalidAccountFields(account).filter(isRequired);

    setInvalidFields(nextInvalidFields);
    if (nextInvalidFields.length > 0) {
      return false;
    }

    await (password === '' ? secrets.deleteMailPassword() : secrets.setMailPassword(password));
    updateSettings({ mail });
    setStoredPassword(password);
    setEdits({});
    return true;
  };

  return {
    values,
    invalidFields,
    isDirty: Object.keys(edits).some((name) => edits[name] !== storedValues[name]),
    changeField: (name, text) => {
      setEdits((current) => ({ ...current, [name]: text }));
      setInvalidFields((current) => current.filter((field) => field !== name));
    },
    saveForm,
  };
}
