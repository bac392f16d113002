import AppText from '../components/AppText';
import StatRow from '../components/StatRow';
import { useProgress } from '../hooks/useProgress';
import { getTotalXp } from '../rules/xp';
import { formatTimestamp } from '../strings/formatDate';
import { useLanguage, useStrings } from '../strings/useStrings';
import ConfirmModal from './ConfirmModal';

/** Summarizes a backup, and what importing it would replace. */
const ImportModal = ({ summary, onConfirm, onCancel }) => {
  const strings = useStrings();
  const language = useLanguage();
  const currentLessonCount = useProgress((state) => state.lessonProgress.size);
  const currentXp = useProgress(getTotalXp);

  return (
    <ConfirmModal
      title={strings.backup.confirmTitle}
      message={strings.backup.exportedOn(formatTimestamp(summary.exportedAt, language))}
      confirmLabel={currentXp > 0 ? strings.backup.replace : strings.backup.confirm}
      cancelLabel={strings.common.cancel}
      isDestructive={currentXp > 0}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <StatRow label={strings.route.lessons} value={summary.lessonCount} />
      <StatRow label={strings.dialogues.title} value={summary.dialogueCount} />
      <StatRow label={strings.flashcards.title} value={summary.cardCount} />
      <StatRow label={strings.goal.unit} value={summary.totalXp} />
      {currentXp > 0 && <AppText>{strings.backup.replaces(currentLessonCount, currentXp)}</AppText>}
    </ConfirmModal>
  );
};

export default ImportModal;
