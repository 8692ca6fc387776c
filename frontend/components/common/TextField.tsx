import {Text, TextInput, type TextInputProps, View} from 'react-native';

import AnnouncedText from '@/components/common/AnnouncedText';
import {usePalette} from '@/hooks/usePalette';

type Props = TextInputProps & {label: string; value: string; error?: string};

export default function TextField({label, error, ...input}: Props) {
  const palette = usePalette();

  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row items-end gap-3">
        <Text className="flex-1 text-support font-semibold text-soft">
          {label}
        </Text>
        {input.maxLength !== undefined && (
          <Text className="text-support text-soft">
            {input.value.length}/{input.maxLength}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.soft}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-field border bg-panel px-3 py-3 text-[16px] text-ink ${input.multiline ? 'min-h-28' : 'min-h-12'} ${error ? 'border-danger' : 'border-outline'}`}
        {...input}
      />
      {error !== undefined && (
        <AnnouncedText className="text-support text-danger">
          {error}
        </AnnouncedText>
      )}
    </View>
  );
}
