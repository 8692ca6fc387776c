import BoardScreen from '@/components/board/BoardScreen';
import ProfileGate from '@/components/profiles/ProfileGate';
import {useAppSettingsStore} from '@/store/appSettingsStore';

export default function HomeScreen() {
  const profileId = useAppSettingsStore(
    state => state.settings.activeProfileId,
  );
  const isAwaitingPin = useAppSettingsStore(
    state => state.settings.isAwaitingPin,
  );

  return isAwaitingPin ? (
    <ProfileGate key={profileId} />
  ) : (
    <BoardScreen key={profileId} />
  );
}
