import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {createContext, type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import BarTitle from '@/components/common/BarTitle';
import IconButton from '@/components/common/IconButton';
import Scrim from '@/components/common/Scrim';
import {MAX_SHEET_WIDTH} from '@/constants/layout';
import {useBackButton} from '@/hooks/useBackButton';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';

type Props = {
  title: string;
  /** Takes most of the screen, for a list that scrolls inside it. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
};

const TALL = ['88%'];
const SLIDE = {duration: 200};

// The library takes the header as a component and gives it none of our props.
const HeaderContext = createContext({title: '', onClose: () => {}});

function Header() {
  const {t} = useTranslation();
  const {title, onClose} = useContext(HeaderContext);

  return (
    <View className="pl-5 pr-1.5 pt-2">
      <View className="mr-3.5 h-1 w-9 self-center rounded-full bg-outline opacity-60" />
      <View className="flex-row items-center">
        <BarTitle title={title} />
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

function Background({style}: BottomSheetBackgroundProps) {
  return (
    <View
      style={style}
      className="rounded-t-sheet border border-b-0 border-divider bg-page"
    />
  );
}

export default function SheetFrame({
  title,
  isTall = false,
  onClose,
  children,
}: Props) {
  const {width} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useBusyWhileOpen();

  return (
    <HeaderContext value={{title, onClose}}>
      <Scrim onPress={onClose} />
      <BottomSheet
        // Otherwise VoiceOver reads the sheet as one element, without its buttons.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        backgroundComponent={Background}
        handleComponent={Header}
        snapPoints={isTall ? TALL : undefined}
        enableDynamicSizing={!isTall}
        // Only the header drags the sheet, which leaves sliders and rows their touches.
        enableContentPanningGesture={false}
        enablePanDownToClose
        topInset={insets.top}
        style={{marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2)}}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </HeaderContext>
  );
}
