import {useNetworkState} from 'expo-network';
import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import Notice from '@/components/common/Notice';
import Screen from '@/components/common/Screen';
import SearchField from '@/components/common/SearchField';
import Spinner from '@/components/common/Spinner';
import StockPhotoGrid from '@/components/pictures/StockPhotoGrid';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import {usePhotoSearch} from '@/hooks/usePhotoSearch';
import {useStockPhotoImport} from '@/hooks/useStockPhotoImport';
import {isOffline} from '@/services/stockPhotos';
import type {StockPhoto} from '@/types/stockPhoto';

export default function PhotoSearchScreen() {
  const {t} = useTranslation();
  const {panelId} = useLocalSearchParams<{panelId: string}>();
  const {status, results, search} = usePhotoSearch();
  const importStockPhoto = useStockPhotoImport(panelId);
  const network = useNetworkState();
  const [query, setQuery] = useState('');
  useBusyWhileOpen();

  const showsOffline = status === 'offline' || isOffline(network);

  async function handleChoose(photo: StockPhoto) {
    if (await importStockPhoto(photo)) router.dismissTo('/');
  }

  return (
    <Screen
      title={t('photoSearch.title')}
      footer={
        <Text className="text-center text-support text-soft">
          {t('photoSearch.provider')}
        </Text>
      }
    >
      <View className="gap-2 px-5 pb-2">
        <SearchField
          label={t('photoSearch.field')}
          value={query}
          onChange={setQuery}
          onSubmit={() => search(query)}
        />
        {showsOffline && (
          <Notice
            icon="cloud-offline-outline"
            message={t('photoSearch.offline')}
          />
        )}
        {status === 'unavailable' && !showsOffline && (
          <Notice
            icon="alert-circle-outline"
            message={t('photoSearch.unavailable')}
          />
        )}
        {status === 'searching' && <Spinner />}
      </View>
      <StockPhotoGrid
        photos={results}
        hasSearched={status === 'found'}
        onChoose={handleChoose}
      />
    </Screen>
  );
}
