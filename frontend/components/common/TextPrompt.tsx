import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, type TextInputProps, View} from 'react-native';

import DialogCard from '@/components/common/DialogCard';
import PillButton from '@/components/common/PillButton';
import TextField from '@/components/common/TextField';
import {useBackButton} from '@/hooks/useBackButton';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import {useDiscardQuestion} from '@/hooks/useDiscardQuestion';
import {tidyText} from '@/utils/text';

type Props = Pick<
  TextInputProps,
  'maxLength' | 'placeholder' | 'inputMode' | 'autoCapitalize'
> & {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  submitLabel?: string;
  isDestructive?: boolean;
  /** Returns what is wrong with the text, if anything. */
  validate?: (text: string) => string | undefined;
  /** Gets the tidied text. The prompt stays open until it is unmounted. */
  onSubmit: (text: string) => unknown;
  onCancel: () => void;
};

export default function TextPrompt({
  title,
  message,
  initialText = '',
  submitLabel,
  isDestructive,
  validate,
  onSubmit,
  onCancel,
  ...field
}: Props) {
  const {t} = useTranslation();
  const mayDiscard = useDiscardQuestion();
  const [typed, setTyped] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isWorking, setIsWorking] = useState(false);
  useBusyWhileOpen();
  useBackButton(async () => {
    if (typed === initialText || (await mayDiscard())) onCancel();
  });

  async function handleSubmit() {
    const text = tidyText(typed);
    const {maxLength = Infinity} = field;
    const problem =
      text.length > maxLength
        ? t('common.tooLong', {maxLength})
        : validate?.(text);
    setError(problem);
    if (problem || isWorking) return;

    setIsWorking(true);
    await onSubmit(text);
    setIsWorking(false);
  }

  return (
    <DialogCard title={title}>
      {message !== undefined && (
        <Text className="text-body text-soft">{message}</Text>
      )}
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={handleSubmit}
        {...field}
      />
      <View className="flex-row flex-wrap justify-end gap-2 pt-1">
        <PillButton
          look="outline"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <PillButton
          look={isDestructive ? 'danger' : 'solid'}
          label={submitLabel ?? t('common.save')}
          isWorking={isWorking}
          onPress={handleSubmit}
        />
      </View>
    </DialogCard>
  );
}
