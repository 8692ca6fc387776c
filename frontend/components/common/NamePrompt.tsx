import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import TextPrompt from '@/components/common/TextPrompt';
import {isSameText} from '@/utils/text';

type Props = Pick<TextInputProps, 'maxLength' | 'autoCapitalize'> & {
  title: string;
  initialName?: string;
  taken?: {by: {name: string}[]; message: string};
  /** Resolves to whether it was saved. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
};

export default function NamePrompt({
  initialName,
  taken,
  onSave,
  onClose,
  ...prompt
}: Props) {
  const {t} = useTranslation();

  function problemWith(name: string) {
    if (name === '') return t('common.nameRequired');
    if (taken?.by.some(other => isSameText(other.name, name))) {
      return taken.message;
    }
  }

  async function handleSave(name: string) {
    if (await onSave(name)) onClose();
  }

  return (
    <TextPrompt
      label={t('common.name')}
      initialText={initialName}
      validate={problemWith}
      onSubmit={handleSave}
      onCancel={onClose}
      {...prompt}
    />
  );
}
