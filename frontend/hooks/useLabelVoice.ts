import {useLanguage} from '@/hooks/useLanguage';
import {sayAloud} from '@/services/speech';
import {useComfortStore} from '@/store/comfortStore';
import type {Panel} from '@/types/board';

/** Says a panel's label, if the active child has that turned on. */
export function useLabelVoice(): (panel: Panel) => void {
  const language = useLanguage();
  const speakLabels = useComfortStore(state => state.comfort.speakLabels);

  return ({label}) => {
    if (speakLabels && label) void sayAloud(label, language);
  };
}
