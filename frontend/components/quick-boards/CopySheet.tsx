import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import EmptyState from '@/components/common/EmptyState';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
import ProfileRow from '@/components/profiles/ProfileRow';
import {useRoutineSharing} from '@/hooks/useRoutineSharing';
import {useProfileStore} from '@/store/profileStore';
import type {Profile} from '@/types/profile';
import type {QuickBoard} from '@/types/routine';

type Props = {quickBoard: QuickBoard; onClose: () => void};

export default function CopySheet({quickBoard, onClose}: Props) {
  const {t} = useTranslation();
  const {copyTo} = useRoutineSharing();
  const profiles = useProfileStore(state => state.profiles);

  const others = profiles.filter(({id}) => id !== quickBoard.profileId);

  function handleChoose(child: Profile) {
    onClose();
    void copyTo(child, quickBoard);
  }

  function handleOpenProfiles() {
    onClose();
    router.navigate('/profiles');
  }

  return (
    <Sheet title={t('quickBoards.copy')} onClose={onClose}>
      {others.map(child => (
        <ProfileRow
          key={child.id}
          profile={child}
          onPress={() => handleChoose(child)}
        />
      ))}
      {others.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('quickBoards.onlyChildTitle')}
          message={t('quickBoards.onlyChildMessage')}
        >
          <PillButton
            label={t('quickBoards.toProfiles')}
            onPress={handleOpenProfiles}
          />
        </EmptyState>
      )}
    </Sheet>
  );
}
