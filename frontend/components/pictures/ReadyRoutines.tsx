import {useTranslation} from 'react-i18next';
import {Pressable, Text} from 'react-native';

import Shelf from '@/components/pictures/Shelf';
import Thumbnails from '@/components/pictures/Thumbnails';
import {READY_ROUTINES} from '@/constants/readyRoutines';
import {loadRoutine} from '@/hooks/actions/board';
import {useLanguage} from '@/hooks/useLanguage';
import {useBoardStore} from '@/store/boardStore';
import type {ReadyRoutine} from '@/types/symbol';
import {readyRoutineSteps} from '@/utils/symbolPictures';

type Props = {onLoaded: () => void};

export default function ReadyRoutines({onLoaded}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const layout = useBoardStore(state => state.board.layout);

  function handleChoose(routine: ReadyRoutine) {
    loadRoutine(
      {layout, panels: readyRoutineSteps(routine, language)},
      routine.name[language],
    );
    onLoaded();
  }

  return (
    <Shelf title={t('pictures.readyMade')}>
      {READY_ROUTINES.map(routine => (
        <Pressable
          key={routine.id}
          role="button"
          aria-label={t('pictures.routine', {name: routine.name[language]})}
          onPress={() => handleChoose(routine)}
          className="mx-1 gap-1.5 rounded-card border border-divider bg-panel px-3 py-2.5 active:opacity-60"
        >
          <Thumbnails steps={readyRoutineSteps(routine, language)} side={32} />
          <Text className="text-support font-bold text-ink">
            {routine.name[language]}
          </Text>
        </Pressable>
      ))}
    </Shelf>
  );
}
