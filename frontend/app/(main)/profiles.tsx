import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import Footnote from '@/components/common/Footnote';
import IconButton from '@/components/common/IconButton';
import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import ProfileNamePrompt from '@/components/profiles/ProfileNamePrompt';
import ProfileRow from '@/components/profiles/ProfileRow';
import {addProfile} from '@/hooks/actions/profiles';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useProfileSwitch} from '@/hooks/useProfileSwitch';
import {usePinRequestStore} from '@/store/pinRequestStore';
import {useProfileStore} from '@/store/profileStore';
import type {Profile} from '@/types/profile';
import {avatarColorAt} from '@/utils/profiles';

export default function ProfilesScreen() {
  const {t} = useTranslation();
  const active = useActiveProfile();
  const switchTo = useProfileSwitch();
  const profiles = useProfileStore(state => state.profiles);
  const askForPin = usePinRequestStore(state => state.askForPin);
  const [isAdding, setIsAdding] = useState(false);

  async function handleChoose(profile: Profile) {
    if (profile === active || (await switchTo(profile))) router.dismissTo('/');
  }

  async function handleEdit(profile: Profile) {
    if (profile === active || (await askForPin(profile))) {
      router.navigate({pathname: '/profile-editor', params: {id: profile.id}});
    }
  }

  const namePrompt = (
    <ProfileNamePrompt
      title={t('profiles.add')}
      onSave={name => addProfile({name, color: avatarColorAt(profiles.length)})}
      onClose={() => setIsAdding(false)}
    />
  );

  return (
    <Screen
      title={t('menu.profiles')}
      overlay={isAdding && namePrompt}
      footer={
        <PillButton
          icon="add"
          label={t('profiles.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <FlatList
        data={profiles}
        contentContainerClassName="px-5 pb-6"
        renderItem={({item}) => (
          <ProfileRow
            profile={item}
            isActive={item === active}
            onPress={() => handleChoose(item)}
          >
            <IconButton
              icon="create-outline"
              label={t('profiles.edit', {name: item.name})}
              onPress={() => handleEdit(item)}
            />
          </ProfileRow>
        )}
        ListFooterComponent={<Footnote text={t('profiles.separate')} />}
      />
    </Screen>
  );
}
