import {useTranslation} from 'react-i18next';

import TextPrompt from '@/components/common/TextPrompt';
import {deleteProfile} from '@/hooks/actions/profiles';
import {useAttempt} from '@/hooks/useAttempt';
import {useServices} from '@/hooks/useServices';
import type {Profile} from '@/types/profile';
import {isNameTyped} from '@/utils/text';

type Props = {profile: Profile; onDeleted?: () => void; onCancel: () => void};

export default function DeleteProfilePrompt({
  profile,
  onDeleted,
  onCancel,
}: Props) {
  const {t} = useTranslation();
  const services = useServices();
  const attempt = useAttempt();
  const {id, name} = profile;

  async function handleDelete() {
    if (await attempt(() => deleteProfile(services, id))) onDeleted?.();
  }

  return (
    <TextPrompt
      title={t('profiles.deleteTitle', {name})}
      message={t('profiles.deleteMessage')}
      label={t('profiles.typeName', {name})}
      autoCapitalize="words"
      submitLabel={t('common.delete')}
      isDestructive
      validate={typed =>
        isNameTyped(typed, name) ? undefined : t('profiles.nameMismatch')
      }
      onSubmit={handleDelete}
      onCancel={onCancel}
    />
  );
}
