import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import SheetFrame from '@/components/common/SheetFrame';

type Props = {title: string; onClose: () => void; children: ReactNode};

/** A sheet as tall as its content. Mount it to open it, and unmount to close. */
export default function Sheet({title, onClose, children}: Props) {
  const insets = useSafeAreaInsets();

  return (
    <SheetFrame title={title} onClose={onClose}>
      <BottomSheetScrollView>
        <View className="px-5" style={{paddingBottom: insets.bottom + 16}}>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
