import {useTranslation} from 'react-i18next';

import TextPrompt from '@/components/common/TextPrompt';
import {useAttempt} from '@/hooks/useAttempt';
import {MAX_PROFILE_NAME_LENGTH} from '@/types/bounds';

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
      validate={name => (name ? undefined : t('common.nameRequired'))}
      onSubmit={handleSave}
      onCancel={onClose}
    />
  );
}
