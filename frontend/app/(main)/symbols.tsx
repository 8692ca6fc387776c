import {router, useLocalSearchParams} from 'expo-router';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import Screen from '@/components/common/Screen';
import SearchField from '@/components/common/SearchField';
import CategoryChips from '@/components/pictures/CategoryChips';
import PictureTile from '@/components/pictures/PictureTile';
import {MAX_PAGE_WIDTH, MIN_SYMBOL_TILE_WIDTH} from '@/constants/layout';
import {choosePictures} from '@/hooks/actions/pictures';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import {useLanguage} from '@/hooks/useLanguage';
import {useTileGrid} from '@/hooks/useTileGrid';
import type {Picture} from '@/types/board';
import type {SymbolCategory} from '@/types/symbol';
import {symbolPicture} from '@/utils/symbolPictures';
import {symbolsIn} from '@/utils/symbols';
import {indexSymbols, searchSymbols} from '@/utils/symbolSearch';

export default function SymbolsScreen() {
  const {t} = useTranslation();
  const {panelId} = useLocalSearchParams<{panelId: string}>();
  const language = useLanguage();
  const {columns, tileWidth} = useTileGrid(
    MAX_PAGE_WIDTH,
    MIN_SYMBOL_TILE_WIDTH,
  );
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<SymbolCategory>('everyday');
  useBusyWhileOpen();

  // While the keyboard slides in, so that the first keystroke does not wait.
  useEffect(() => {
    indexSymbols();
  }, []);

  const isBrowsing = query.trim() === '';

  function handleChoose(picture: Picture) {
    choosePictures(panelId, [picture]);
    router.dismissTo('/');
  }

  return (
    <Screen title={t('pictures.visualSupports')}>
      <View className="px-5 pb-1">
        <SearchField
          label={t('pictures.findSymbol')}
          value={query}
          onChange={setQuery}
        />
      </View>
      {isBrowsing && <CategoryChips chosen={category} onChoose={setCategory} />}
      <FlatList
        key={columns}
        data={isBrowsing ? symbolsIn(category) : searchSymbols(query)}
        numColumns={columns}
        initialNumToRender={6}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-4 py-2"
        renderItem={({item}) => (
          <PictureTile
            picture={symbolPicture(item, language)}
            width={tileWidth}
            onChoose={handleChoose}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('pictures.noSymbolsTitle')}
            message={t('pictures.noSymbolsMessage')}
          />
        }
      />
    </Screen>
  );
}
