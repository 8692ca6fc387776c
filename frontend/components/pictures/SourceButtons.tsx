import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import TileButton from '@/components/common/TileButton';
import {usePhotoPick} from '@/hooks/usePhotoPick';
import {usePremiumGate} from '@/hooks/usePremium';

type Props = {panelId: string; onLeave: () => void};

export default function SourceButtons({panelId, onLeave}: Props) {
  const {t} = useTranslation();
  const withPremium = usePremiumGate();
  const {fromCamera, fromLibrary} = usePhotoPick(panelId);

  const openSaved = () =>
    router.navigate({pathname: '/saved-photos', params: {panelId}});
  const openSearch = () =>
    router.navigate({pathname: '/photo-search', params: {panelId}});

  function leaveFor(openSource: () => void) {
    openSource();
    onLeave();
  }

  return (
    <View className="flex-row gap-2">
      <TileButton
        icon="camera-outline"
        label={t('pictures.camera')}
        onPress={() => leaveFor(fromCamera)}
      />
      <TileButton
        icon="images-outline"
        label={t('pictures.library')}
        onPress={() => leaveFor(fromLibrary)}
      />
      <TileButton
        icon="heart-outline"
        label={t('pictures.saved')}
        needsPremium
        onPress={() => leaveFor(openSaved)}
      />
      <TileButton
        icon="globe-outline"
        label={t('pictures.search')}
        needsPremium
        onPress={() => leaveFor(() => withPremium(openSearch))}
      />
    </View>
  );
}
