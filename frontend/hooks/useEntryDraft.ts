import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAttempt} from '@/hooks/useAttempt';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import {useConfirmDeletion} from '@/hooks/useConfirm';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {removeLogEntry, replaceLogEntry} from '@/services/storage/history';
import {useToastStore} from '@/store/toastStore';
import {MAX_NOTE_LENGTH} from '@/types/bounds';
import {type LogEntry, logEntrySchema} from '@/types/history';

type Details = Pick<LogEntry, 'outcome' | 'help' | 'note'>;

/** An entry being corrected. Leaving with unsaved changes asks first. */
export function useEntryDraft(entry: LogEntry) {
  const {t} = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const attempt = useAttempt();
  const showToast = useToastStore(state => state.show);
  const [draft, setDraft] = useState(entry);
  useBusyWhileOpen();

  const note = draft.note.trim();
  const noteError = logEntrySchema.shape.note.safeParse(note).success
    ? undefined
    : t('common.tooLong', {maxLength: MAX_NOTE_LENGTH});
  const isChanged =
    draft.outcome !== entry.outcome ||
    draft.help !== entry.help ||
    draft.note !== entry.note;
  const leave = useLeaveGuard(isChanged);

  function change(details: Partial<Details>) {
    setDraft(current => ({...current, ...details}));
  }

  async function save() {
    if (noteError) return;
    if (!(await attempt(() => replaceLogEntry({...draft, note})))) return;
    showToast(t('entry.saved'));
    leave();
  }

  async function remove() {
    const isSure = await confirmDeletion({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
    });
    if (isSure && (await attempt(() => removeLogEntry(entry)))) {
      showToast(t('entry.deleted'));
    }
  }

  return {draft, noteError, change, save, remove};
}
