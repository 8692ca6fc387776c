import {useTranslation} from 'react-i18next';

import NamePrompt from '@/components/common/NamePrompt';
import {useAttempt} from '@/hooks/useAttempt';
import {useProfileStore} from '@/store/profileStore';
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
  const profiles = useProfileStore(state => state.profiles);
  const others = profiles.filter(({name}) => name !== initialName);

  return (
    <NamePrompt
      title={title}
      initialName={initialName}
      maxLength={MAX_PROFILE_NAME_LENGTH}
      autoCapitalize="words"
      taken={{by: others, message: t('profiles.nameTaken')}}
      onSave={name => attempt(() => onSave(name))}
      onClose={onClose}
    />
  );
}
