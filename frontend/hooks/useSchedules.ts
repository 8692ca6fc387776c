import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {loadSchedules} from '@/hooks/actions/schedules';
import {useFailureDialog} from '@/hooks/useFailureDialog';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsPremium} from '@/hooks/usePremium';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useProfileStore} from '@/store/profileStore';
import {useScheduleStore} from '@/store/scheduleStore';
import type {Schedule} from '@/types/routine';

/** The active child's rules, or undefined until they have been read. */
export function useSchedules(): Schedule[] | undefined {
  const activeId = useAppSettingsStore(state => state.settings.activeProfileId);
  return useScheduleStore(state => state.byProfile[activeId]);
}

/** Follows the profile list, a frame behind, so that launch never waits. */
export function useScheduleReading(): void {
  const {t} = useTranslation();
  const isForeground = useIsForeground();
  const isPremium = useIsPremium();
  const profiles = useProfileStore(state => state.profiles);
  const activeId = useAppSettingsStore(state => state.settings.activeProfileId);
  const hasReadFailed = useScheduleStore(state => state.hasReadFailed);

  useEffect(() => {
    if (!isPremium || !isForeground) return;
    const frame = requestAnimationFrame(loadSchedules);
    return () => cancelAnimationFrame(frame);
  }, [isPremium, isForeground, profiles, activeId]);

  useFailureDialog(hasReadFailed, {
    title: t('schedules.unreadableTitle'),
    message: t('schedules.unreadableMessage'),
  });
}
