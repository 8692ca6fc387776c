import {boardStrings} from '@/constants/strings/board';
import {commonStrings} from '@/constants/strings/common';
import {legalStrings} from '@/constants/strings/legal';
import {pictureStrings} from '@/constants/strings/pictures';
import {premiumStrings} from '@/constants/strings/premium';
import {profileStrings} from '@/constants/strings/profiles';
import {refusalStrings} from '@/constants/strings/refusals';
import {settingsStrings} from '@/constants/strings/settings';
import {timerStrings} from '@/constants/strings/timer';
import {tutorialStrings} from '@/constants/strings/tutorial';
import type {Language} from '@/types/language';

export function stringsIn(language: Language) {
  return {
    ...boardStrings[language],
    ...commonStrings[language],
    ...legalStrings[language],
    ...pictureStrings[language],
    ...premiumStrings[language],
    ...profileStrings[language],
    ...refusalStrings[language],
    ...settingsStrings[language],
    ...timerStrings[language],
    ...tutorialStrings[language],
  };
}
