import {useTranslation} from 'react-i18next';
import {Pressable, Text} from 'react-native';

import Icon from '@/components/common/Icon';

type Props = {onPress: () => void};

/** Looks like a field but opens a screen, to keep the keyboard off the sheet. */
export default function SymbolSearchLink({onPress}: Props) {
  const {t} = useTranslation();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-field border border-outline bg-panel px-3 active:opacity-60"
    >
      <Icon name="search-outline" size={20} color="soft" />
      <Text className="shrink text-body text-soft">
        {t('pictures.findSymbol')}
      </Text>
    </Pressable>
  );
}
