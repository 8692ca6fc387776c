import {useCallback, useEffect, useState} from 'react';

import {useActiveProfile} from '@/hooks/useActiveProfile';
import {readDay, readHistory, watchHistory} from '@/services/storage/history';
import type {LogEntry} from '@/types/history';
import {dateOfDay} from '@/utils/days';

type Read = () => Promise<LogEntry[]>;

/** What a read gave: null if it failed. */
type Answer = {read: Read; entries: LogEntry[] | null};

type LogEntries = {
  /** Null while loading, and after a failure. */
  entries: LogEntry[] | null;
  hasFailed: boolean;
  retry: () => void;
};

/** Reads once, then follows each stored change without reading again. */
function useLogEntries(profileId: string, read: Read): LogEntries {
  const [answer, setAnswer] = useState<Answer | null>(null);
  const isAnswered = answer?.read === read;

  useEffect(() => {
    if (isAnswered) return;
    let isWanted = true;
    void read()
      .catch(() => null)
      .then(entries => isWanted && setAnswer({read, entries}));
    return () => {
      isWanted = false;
    };
  }, [read, isAnswered]);

  useEffect(
    () =>
      watchHistory(changed => {
        if (changed.profileId !== profileId) return;
        setAnswer(shown => {
          if (!shown?.entries) return shown;
          const others = shown.entries.filter(
            entry => entry.filedOn !== changed.day,
          );
          return {...shown, entries: [...others, ...changed.entries]};
        });
      }),
    [profileId],
  );

  return {
    entries: isAnswered ? answer.entries : null,
    hasFailed: isAnswered && answer.entries === null,
    retry: () => setAnswer(null),
  };
}

/** The active child's entries of the `days` days that end today. */
export function useRecentEntries(today: string, days: number): LogEntries {
  const {id} = useActiveProfile();
  const read = useCallback(
    () => readHistory(id, dateOfDay(today), days),
    [id, today, days],
  );
  return useLogEntries(id, read);
}

export function useEntriesOfDay(day: string): LogEntries {
  const {id} = useActiveProfile();
  const read = useCallback(() => readDay(id, day), [id, day]);
  return useLogEntries(id, read);
}
