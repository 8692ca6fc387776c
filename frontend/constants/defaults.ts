import type {Crop, Step} from '@/types/board';
import type {Comfort, PinAttempts} from '@/types/profile';
import type {AppSettings} from '@/types/settings';

export const DEFAULT_SETTINGS: AppSettings = {
  language: 'system',
  theme: 'system',
  activeProfileId: '',
  isAwaitingPin: false,
  tutorialDone: false,
  isPremium: false,
  isLocked: false,
  lockExplained: false,
};

export const DEFAULT_COMFORT: Comfort = {
  celebration: 'confetti',
  chime: true,
  speakLabels: false,
  nowAndNext: false,
  timersInTurn: false,
};

export const NO_PIN_ATTEMPTS: PinAttempts = {wrongCount: 0, blockedUntil: null};

export const NO_CROP: Crop = {zoom: 1, offsetX: 0, offsetY: 0};

export const EMPTY_STEP: Step = {
  photoId: null,
  symbolId: null,
  label: '',
  ...NO_CROP,
  isLabelTyped: false,
  timerMinutes: null,
};
