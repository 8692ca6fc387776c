import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import SectionTitle from '@/components/common/SectionTitle';
import Avatar from '@/components/profiles/Avatar';
import ColorChoices from '@/components/profiles/ColorChoices';
import DeleteProfilePrompt from '@/components/profiles/DeleteProfilePrompt';
import PinSetup from '@/components/profiles/PinSetup';
import ProfileNamePrompt from '@/components/profiles/ProfileNamePrompt';
import {useAttempt} from '@/hooks/useAttempt';
import {usePinSettings} from '@/hooks/usePinSettings';
import {usePinRequestStore} from '@/store/pinRequestStore';
import {useProfileStore} from '@/store/profileStore';
import type {Profile} from '@/types/profile';

type Props = {profile: Profile};

export default function ProfileEditor({profile}: Props) {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {setPin, clearPin} = usePinSettings(profile);
  const askForPin = usePinRequestStore(state => state.askForPin);
  const saveProfile = useProfileStore(state => state.saveOne);
  const [task, setTask] = useState<'rename' | 'pin' | 'delete' | null>(null);
  const close = () => setTask(null);

  async function handleNewPin() {
    if (await askForPin(profile)) setTask('pin');
  }

  const overlays = {
    rename: (
      <ProfileNamePrompt
        title={t('common.rename')}
        initialName={profile.name}
        onSave={name => saveProfile(profile.id, {name})}
        onClose={close}
      />
    ),
    pin: <PinSetup profile={profile} onChoose={setPin} onClose={close} />,
    delete: <DeleteProfilePrompt profile={profile} onCancel={close} />,
  };

  return (
    <Screen
      title={profile.name}
      action={
        <View className="px-3.5">
          <Avatar profile={profile} size={40} />
        </View>
      }
      overlay={task && overlays[task]}
    >
      <ScrollBody>
        <ListRow
          icon="text-outline"
          label={t('common.rename')}
          onPress={() => setTask('rename')}
        />
        <SectionTitle title={t('profiles.color')} />
        <ColorChoices
          chosen={profile.color}
          onChoose={color => attempt(() => saveProfile(profile.id, {color}))}
        />
        <SectionTitle title={t('profiles.privacy')} />
        <ListRow
          icon="keypad-outline"
          label={t(profile.hasPin ? 'pin.change' : 'pin.set')}
          hint={t('pin.purpose')}
          onPress={handleNewPin}
        />
        {profile.hasPin && (
          <ListRow
            icon="lock-open-outline"
            label={t('pin.remove')}
            onPress={clearPin}
          />
        )}
        <ListRow
          kind="destructive"
          icon="trash-outline"
          label={t('profiles.delete')}
          onPress={() => setTask('delete')}
        />
      </ScrollBody>
    </Screen>
  );
}
