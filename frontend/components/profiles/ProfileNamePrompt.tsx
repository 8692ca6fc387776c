import {useTranslation} from 'react-i18next';

import TextPrompt from '@/components/common/TextPrompt';
import {useAttempt} from '@/hooks/useAttempt';
import {useProfileStore} from '@/store/profileStore';
import {MAX_PROFILE_NAME_LENGTH} from '@/types/bounds';
import {isSameText} from '@/utils/text';

type Props = {
  title: string;
  initialName?: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
};

export default function ProfileNamePrompt({
  title,
  initialName,
  onSave,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const profiles = useProfileStore(state => state.profiles);

  function problemWith(name: string) {
    if (!name) return t('common.nameRequired');
    const isTaken = profiles.some(
      other => other.name !== initialName && isSameText(other.name, name),
    );
    return isTaken ? t('profiles.nameTaken') : undefined;
  }

  async function handleSave(name: string) {
    if (await attempt(() => onSave(name))) onClose();
  }

  return (
    <TextPrompt
      title={title}
      label={t('common.name')}
      initialText={initialName}
      maxLength={MAX_PROFILE_NAME_LENGTH}
      autoCapitalize="words"
      validate={problemWith}
      onSubmit={handleSave}
      onCancel={onClose}
    />
  );
}
