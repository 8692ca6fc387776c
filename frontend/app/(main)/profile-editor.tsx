import {router, useLocalSearchParams} from 'expo-router';
import {useEffect} from 'react';

import ProfileEditor from '@/components/profiles/ProfileEditor';
import {useProfileStore} from '@/store/profileStore';

export default function ProfileEditorScreen() {
  const {id} = useLocalSearchParams<{id: string}>();
  const profile = useProfileStore(state =>
    state.profiles.find(other => other.id === id),
  );
  const isDeleted = profile === undefined;

  useEffect(() => {
    if (isDeleted) router.back();
  }, [isDeleted]);

  return profile && <ProfileEditor profile={profile} />;
}
