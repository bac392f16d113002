import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import PageFrame from '../../components/page/PageFrame';
import PageScroll from '../../components/page/PageScroll';
import TextField from '../../components/TextField';
import { useReportSender } from '../../hooks/useReportSender';
import ConfirmModal from '../../modals/ConfirmModal';
import LeaveGuardModal from '../../modals/LeaveGuardModal';
import { describeMailError } from '../../reports/describeOutcome';
import { DEFAULT_SMTP_PORT } from '../../reports/mailAccount';
import { useServices } from '../../services/ServicesContext';
import { useStrings } from '../../strings/useStrings';
import { useMailForm } from './useMailForm';
import { useOutbox } from './useOutbox';

const FIELD_PROPS = {
  host: { inputMode: 'url' },
  port: { inputMode: 'numeric', placeholder: String(DEFAULT_SMTP_PORT) },
  user: { inputMode: 'email' },
  password: { secureTextEntry: true },
  fromAddress: { inputMode: 'email' },
  editorAddress: { inputMode: 'email' },
};

const TEST_MESSAGE = { subject: 'Senda test message', body: 'Senda can send word reports.' };

const MailSettingsPage = () => {
  const strings = useStrings();
  const { editorAddress } = useServices();
  const sender = useReportSender();
  const form = useMailForm();
  const outbox = useOutbox();
  const [pendingAction, setPendingAction] = useState(null);
  const [notice, setNotice] = useState(null);
  const [isOfferingOutbox, setIsOfferingOutbox] = useState(false);

  const sendTestMessage = async () => {
    const { status, error } = await sender.sendMessage(TEST_MESSAGE, 'smtp');
    return status === 'sent'
      ? { message: strings.mail.testSent, isSuccess: true }
      : { message: describeMailError(error ?? { code: 'notConfigured' }, strings) };
  };

  const runAction = async (action) => {
    if (!(await form.saveForm({ requiresServer: action === 'test' }))) {
      return { message: strings.mail.invalid };
    }
    return action === 'test' ? sendTestMessage() : { message: strings.mail.saved, isSuccess: true };
  };

  const submitForm = async (action) => {
    setPendingAction(action);
    setNotice(null);
    const result = await runAction(action).catch(() => ({ message: strings.mail.notSaved }));
    setIsOfferingOutbox(Boolean(result.isSuccess) && (await sender.isServerAvailable()));
    setNotice(result);
    setPendingAction(null);
  };

  const renderButton = (action, variant) => (
    <Button
      label={strings.mail[action]}
      variant={variant}
      disabled={Boolean(pendingAction) || outbox.isSending}
      isBusy={pendingAction === action}
      onPress={() => submitForm(action)}
    />
  );

  return (
    <PageFrame title={strings.mail.title}>
      <PageScroll scrollToEndKey={notice}>
        <AppText color="muted">{strings.mail.intro}</AppText>
        {Object.entries(FIELD_PROPS).map(([name, inputProps]) => (
          <TextField
            key={name}
            label={strings.mail.fields[name]}
            hint={strings.mail.hints[name]}
            error={form.invalidFields.includes(name) && strings.mail.errors[name]}
            placeholder={name === 'editorAddress' ? editorAddress : undefined}
            value={form.values[name]}
            onChangeText={(text) => form.changeField(name, text)}
            {...inputProps}
          />
        ))}
        {renderButton('save', 'primary')}
        {renderButton('test', 'secondary')}
        {notice && <Notice {...notice} />}
      </PageScroll>
      <LeaveGuardModal isActive={form.isDirty} message={strings.leave.form} />
      {isOfferingOutbox && outbox.reports.length > 0 && (
        <ConfirmModal
          title={strings.outbox.offerTitle}
          message={strings.outbox.count(outbox.reports.length)}
          confirmLabel={strings.outbox.sendAll}
          cancelLabel={strings.outbox.later}
          onConfirm={() => {
            setIsOfferingOutbox(false);
            outbox.sendAll();
          }}
          onCancel={() => setIsOfferingOutbox(false)}
        />
      )}
    </PageFrame>
  );
};

export default MailSettingsPage;
