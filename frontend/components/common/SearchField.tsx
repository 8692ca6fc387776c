import {TextInput, View} from 'react-native';

import Icon from '@/components/common/Icon';
import {MAX_QUERY_LENGTH} from '@/constants/limits';
import {usePalette} from '@/hooks/usePalette';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
};

export default function SearchField({label, value, onChange, onSubmit}: Props) {
  const palette = usePalette();

  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        autoFocus
        autoCapitalize="none"
        clearButtonMode="while-editing"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        placeholder={label}
        placeholderTextColor={palette.soft}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        className="min-h-12 rounded-field border border-outline bg-panel py-2 pl-10 pr-3 text-[16px] text-ink"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search-outline" size={20} color="soft" />
      </View>
    </View>
  );
}
