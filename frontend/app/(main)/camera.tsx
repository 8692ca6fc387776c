import {router, useLocalSearchParams} from 'expo-router';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import {useIsForeground} from '@/hooks/useIsForeground';
import {usePhotoPick} from '@/hooks/usePhotoPick';
import {isCameraAllowed} from '@/services/photoPicker';

/** Opens only when permission was denied. The camera itself is the system's. */
export default function CameraScreen() {
  const {t} = useTranslation();
  const {panelId} = useLocalSearchParams<{panelId: string}>();
  const {fromCamera, fromLibrary} = usePhotoPick(panelId);
  const isForeground = useIsForeground();
  const [isAllowed, setIsAllowed] = useState(false);
  useBusyWhileOpen();

  useEffect(() => {
    if (isForeground) void isCameraAllowed().then(setIsAllowed);
  }, [isForeground]);

  function leaveFor(openSource: () => void) {
    openSource();
    router.back();
  }

  const state = isAllowed ? 'allowed' : 'denied';

  return (
    <Screen title={t('pictures.camera')}>
      <ScrollBody>
        <EmptyState
          icon="camera-outline"
          title={t(`camera.${state}Title`)}
          message={t(`camera.${state}Message`)}
        >
          {isAllowed ? (
            <PillButton
              label={t('camera.takePhoto')}
              onPress={() => leaveFor(fromCamera)}
            />
          ) : (
            <PillButton
              label={t('common.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
          <PillButton
            look="outline"
            label={t('camera.useLibrary')}
            onPress={() => leaveFor(fromLibrary)}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
