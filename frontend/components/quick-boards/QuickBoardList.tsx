import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import ToBoardButton from '@/components/common/ToBoardButton';
import QuickBoardCard from '@/components/quick-boards/QuickBoardCard';
import {useRoutineLoad} from '@/hooks/useRoutineLoad';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import type {QuickBoard} from '@/types/routine';

type Props = {onOptions: (quickBoard: QuickBoard) => void};

export default function QuickBoardList({onOptions}: Props) {
  const {t} = useTranslation();
  const quickBoards = useQuickBoardStore(state => state.quickBoards);

  const load = useRoutineLoad();

  const handleLoad = ({snapshot, name}: QuickBoard) => load(snapshot, name);

  return (
    <View className="flex-1 overflow-hidden rounded-t-sheet bg-tint">
      <FlatList
        data={quickBoards}
        contentContainerClassName="grow gap-2 p-3"
        renderItem={({item}) => (
          <QuickBoardCard
            quickBoard={item}
            onLoad={() => handleLoad(item)}
            onOptions={() => onOptions(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title={t('quickBoards.emptyTitle')}
            message={t('quickBoards.emptyMessage')}
          >
            <ToBoardButton />
          </EmptyState>
        }
      />
    </View>
  );
}
