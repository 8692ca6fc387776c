import {useTranslation} from 'react-i18next';

import TextPrompt from '@/components/common/TextPrompt';
import {MAX_BOARD_NAME_LENGTH} from '@/types/bounds';
import {isSameText} from '@/utils/text';

type Props = {
  title: string;
  initialName: string;
  takenNames?: string[];
  /** Resolves to whether it was saved. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
};

export default function QuickBoardNamePrompt({
  title,
  initialName,
  takenNames = [],
  onSave,
  onClose,
}: Props) {
  const {t} = useTranslation();

  function problemWith(name: string) {
    if (name === '') return t('common.nameRequired');
    if (takenNames.some(taken => isSameText(taken, name))) {
      return t('quickBoards.nameTaken');
    }
  }

  async function handleSave(name: string) {
    if (await onSave(name)) onClose();
  }

  return (
    <TextPrompt
      title={title}
      label={t('common.name')}
      initialText={initialName}
      maxLength={MAX_BOARD_NAME_LENGTH}
      validate={problemWith}
      onSubmit={handleSave}
      onCancel={onClose}
    />
  );
}
