import {backupStrings} from '@/constants/strings/backup';
import {boardStrings} from '@/constants/strings/board';
import {commonStrings} from '@/constants/strings/common';
import {documentStrings} from '@/constants/strings/documents';
import {historyStrings} from '@/constants/strings/history';
import {legalStrings} from '@/constants/strings/legal';
import {pictureStrings} from '@/constants/strings/pictures';
import {premiumStrings} from '@/constants/strings/premium';
import {profileStrings} from '@/constants/strings/profiles';
import {quickBoardStrings} from '@/constants/strings/quickBoards';
import {refusalStrings} from '@/constants/strings/refusals';
import {scheduleStrings} from '@/constants/strings/schedules';
import {settingsStrings} from '@/constants/strings/settings';
import {timerStrings} from '@/constants/strings/timer';
import {tutorialStrings} from '@/constants/strings/tutorial';
import type {Language} from '@/types/language';

export function stringsIn(language: Language) {
  return {
    ...backupStrings[language],
    ...boardStrings[language],
    ...commonStrings[language],
    ...documentStrings[language],
    ...historyStrings[language],
    ...legalStrings[language],
    ...pictureStrings[language],
    ...premiumStrings[language],
    ...profileStrings[language],
    ...quickBoardStrings[language],
    ...refusalStrings[language],
    ...scheduleStrings[language],
    ...settingsStrings[language],
    ...timerStrings[language],
    ...tutorialStrings[language],
  };
}
