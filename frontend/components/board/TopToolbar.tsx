import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import PremiumMark from '@/components/common/PremiumMark';
import Avatar from '@/components/profiles/Avatar';
import {tutorialTargets} from '@/components/tutorial/targets';
import {clearBoard} from '@/hooks/actions/board';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useConfirm} from '@/hooks/useConfirm';
import {usePremiumGate} from '@/hooks/usePremium';
import {useBoardOverlayStore} from '@/store/boardOverlayStore';
import {useBoardStore} from '@/store/boardStore';
import {toggleLayout} from '@/utils/board';

export default function TopToolbar() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const profile = useActiveProfile();
  const withPremium = usePremiumGate();
  const isVertical = useBoardStore(state => state.board.layout === 'vertical');
  const edit = useBoardStore(state => state.edit);
  const openOverlay = useBoardOverlayStore(state => state.open);

  async function handleReset() {
    const isSure = await confirm({
      title: t('board.resetTitle'),
      message: t('board.resetMessage'),
      confirmLabel: t('board.reset'),
      isDestructive: true,
    });
    if (isSure) clearBoard();
  }

  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
      <Pressable
        role="button"
        aria-label={t('board.switchChild', {name: profile.name})}
        onPress={() => withPremium(() => router.navigate('/profiles'))}
        className="mr-auto min-h-12 shrink flex-row items-center gap-1.5 active:opacity-60"
      >
        <View className="mr-1">
          <Avatar profile={profile} size={32} />
          <PremiumMark />
        </View>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink text-body font-bold text-ink"
        >
          {profile.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Pressable>
      <IconButton
        ref={tutorialTargets.layout}
        icon={isVertical ? 'swap-horizontal-outline' : 'swap-vertical-outline'}
        label={t(isVertical ? 'board.showSideBySide' : 'board.showVertical')}
        onPress={() => edit(toggleLayout)}
      />
      <IconButton
        icon="bookmark-outline"
        label={t('board.saveQuickBoard')}
        needsPremium
        onPress={() => withPremium(() => openOverlay({kind: 'saveQuickBoard'}))}
      />
      <IconButton
        icon="refresh-outline"
        label={t('board.reset')}
        onPress={handleReset}
      />
      <IconButton
        icon="menu-outline"
        label={t('menu.title')}
        onPress={() => openOverlay({kind: 'menu'})}
      />
    </View>
  );
}
