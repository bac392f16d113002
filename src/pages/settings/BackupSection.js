import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Section from '../../components/Section';
import { useActions, useProgressStore } from '../../hooks/useProgress';
import { useToast } from '../../hooks/useToast';
import ImportModal from '../../modals/ImportModal';
import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from '../../progress/backup';
import { useServices } from '../../services/ServicesContext';
import { getStrings } from '../../strings/getStrings';
import { useStrings } from '../../strings/useStrings';

const BackupSection = () => {
  const strings = useStrings().backup;
  const { clock, files } = useServices();
  const store = useProgressStore();
  const { importBackup } = useActions();
  const showToast = useToast();
  const [pickedFile, setPickedFile] = useState(null);

  const exportFile = async () => {
    try {
      const text = serializeBackup(store.getState(), clock.getNow());
      await files.shareTextFile(`senda-${clock.getLocalDate()}.json`, text);
    } catch {
      showToast(strings.exportFailed);
    }
  };

  const pickFile = async () => {
    try {
      const text = await files.pickTextFile({ maxBytes: MAX_BACKUP_BYTES });
      setPickedFile(text === null ? null : parseBackup(text));
    } catch (error) {
      showToast(strings.errors[error.code] ?? strings.errors.unreadable, strings.nothingChanged);
    }
  };

  const importFile = async () => {
    setPickedFile(null);
    if (await importBackup(pickedFile.backup)) {
      // The backup may have changed the language.
      showToast(getStrings(store.getState().settings.metaLang).backup.imported);
    } else {
      showToast(strings.errors.notSaved, strings.nothingChanged);
    }
  };

  return (
    <Section title={strings.title}>
      <AppText variant="small" color="muted">
        {strings.intro}
      </AppText>
      <Button
        label={strings.export}
        icon="share-outline"
        variant="secondary"
        onPress={exportFile}
      />
      <Button
        label={strings.import}
        icon="download-outline"
        variant="secondary"
        onPress={pickFile}
      />
      {pickedFile && (
        <ImportModal
          summary={pickedFile.summary}
          onConfirm={importFile}
          onCancel={() => setPickedFile(null)}
        />
      )}
    </Section>
  );
};

export default BackupSection;
