import {ScrollView} from 'react-native';

import Chip from '@/components/common/Chip';
import {SYMBOL_CATEGORIES} from '@/constants/symbols/categories';
import {useLanguage} from '@/hooks/useLanguage';
import type {SymbolCategory} from '@/types/symbol';

type Props = {
  chosen: SymbolCategory;
  onChoose: (category: SymbolCategory) => void;
};

export default function CategoryChips({chosen, onChoose}: Props) {
  const language = useLanguage();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5 py-1.5"
    >
      {SYMBOL_CATEGORIES.map(({id, name}) => (
        <Chip
          key={id}
          label={name[language]}
          isSelected={id === chosen}
          onPress={() => onChoose(id)}
        />
      ))}
    </ScrollView>
  );
}
