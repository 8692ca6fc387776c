import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';

import {sampleFamily} from '@/dev/sampleFamily';
import {openProfile} from '@/hooks/actions/activeProfile';
import {i18n} from '@/services/i18n';
import {useProfileStore} from '@/store/profileStore';

/** Adds the sample children beside any others, and opens the first. */
export async function loadSampleFamily(): Promise<void> {
  const {profiles, storedTexts} = sampleFamily({
    now: new Date(),
    language: i18n.language === 'es' ? 'es' : 'en',
    newId: randomUUID,
  });
  const sampleIds = profiles.map(({id}) => id);

  await AsyncStorage.multiSet(storedTexts);
  await useProfileStore
    .getState()
    .save(existing => [
      ...existing.filter(({id}) => !sampleIds.includes(id)),
      ...profiles,
    ]);
  await openProfile(sampleIds[0]);
}
