import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import EmptyStepRow from '@/components/board/EmptyStepRow';
import SectionTitle from '@/components/common/SectionTitle';
import SheetFrame from '@/components/common/SheetFrame';
import CategoryChips from '@/components/pictures/CategoryChips';
import PictureTile from '@/components/pictures/PictureTile';
import ReadyRoutines from '@/components/pictures/ReadyRoutines';
import Shelf from '@/components/pictures/Shelf';
import SourceButtons from '@/components/pictures/SourceButtons';
import SymbolSearchLink from '@/components/pictures/SymbolSearchLink';
import {
  GRID_GUTTER,
  MAX_SHEET_WIDTH,
  MIN_SYMBOL_TILE_WIDTH,
} from '@/constants/layout';
import {choosePictures} from '@/hooks/actions/pictures';
import {useLanguage} from '@/hooks/useLanguage';
import {usePanelWords} from '@/hooks/usePanelWords';
import {useTileGrid} from '@/hooks/useTileGrid';
import {useBoardStore} from '@/store/boardStore';
import {useRecentStore} from '@/store/recentStore';
import type {Panel, Picture} from '@/types/board';
import type {SymbolCategory} from '@/types/symbol';
import {hasPicture, isBoardEmpty} from '@/utils/pictures';
import {symbolPicture} from '@/utils/symbolPictures';
import {symbolsIn} from '@/utils/symbols';

type Props = {panel: Panel; onClose: () => void};

export default function PhotoSourceSheet({panel, onClose}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const {name} = usePanelWords(panel);
  const {columns, tileWidth} = useTileGrid(
    MAX_SHEET_WIDTH,
    MIN_SYMBOL_TILE_WIDTH,
  );
  const isEmpty = useBoardStore(state => isBoardEmpty(state.board));
  const recents = useRecentStore(state => state.recents);
  const [category, setCategory] = useState<SymbolCategory>('everyday');

  function handleChoose(picture: Picture) {
    choosePictures(panel.id, [picture]);
    onClose();
  }

  function handleSearch() {
    router.navigate({pathname: '/symbols', params: {panelId: panel.id}});
    onClose();
  }

  function tileOf(picture: Picture) {
    const key = picture.photoId ?? picture.symbolId;
    return (
      <PictureTile
        key={key}
        picture={picture}
        width={tileWidth}
        onChoose={handleChoose}
      />
    );
  }

  const header = (
    <>
      <View className="px-5">
        <SourceButtons panelId={panel.id} onLeave={onClose} />
        {!hasPicture(panel) && (
          <EmptyStepRow panel={panel} onRemoved={onClose} />
        )}
      </View>
      {isEmpty && <ReadyRoutines onLoaded={onClose} />}
      {recents.length > 0 && (
        <Shelf title={t('pictures.recent')}>{recents.map(tileOf)}</Shelf>
      )}
      <View className="px-5">
        <SectionTitle title={t('pictures.visualSupports')} />
        <SymbolSearchLink onPress={handleSearch} />
      </View>
      <CategoryChips chosen={category} onChoose={setCategory} />
    </>
  );

  return (
    <SheetFrame
      isTall
      title={t('pictures.sheetTitle', {name})}
      onClose={onClose}
    >
      <BottomSheetFlatList
        key={columns}
        data={symbolsIn(category)}
        numColumns={columns}
        initialNumToRender={4}
        renderItem={({item}) => tileOf(symbolPicture(item, language))}
        ListHeaderComponent={header}
        columnWrapperStyle={{paddingHorizontal: GRID_GUTTER}}
        contentContainerStyle={{paddingBottom: insets.bottom + GRID_GUTTER}}
      />
    </SheetFrame>
  );
}
