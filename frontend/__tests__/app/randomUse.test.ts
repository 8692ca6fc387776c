import fc from 'fast-check';

import {openProfile} from '@/hooks/actions/activeProfile';
import {
  clearBoard,
  loadRoutine,
  removePanel,
  togglePanelCheck,
} from '@/hooks/actions/board';
import {loadApp} from '@/hooks/actions/launch';
import {importPhotos, toggleFavorite} from '@/hooks/actions/photos';
import {choosePictures, labelPanel} from '@/hooks/actions/pictures';
import {endPremium} from '@/hooks/actions/premium';
import {addProfile, deleteProfile} from '@/hooks/actions/profiles';
import {startTimer} from '@/hooks/actions/timer';
import {slots} from '@/services/storage/slots';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBoardStore} from '@/store/boardStore';
import {usePhotoStore} from '@/store/photoStore';
import {useProfileStore} from '@/store/profileStore';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import {useRecentStore} from '@/store/recentStore';
import {useTimerStore} from '@/store/timerStore';
import {useToastStore} from '@/store/toastStore';
import {services} from '@/test/app';
import {aQuickBoard, newId} from '@/test/builders';
import {launchCameraAsync} from '@/test/fakes/imagePicker';
import {anImage} from '@/test/fakes/images';
import {phone, resetPhone} from '@/test/fakes/phone';
import {forgetStores} from '@/test/fakes/zustand';
import {stored} from '@/test/stored';
import {addStep, swapPanels, toggleLayout} from '@/utils/board';
import {takeSnapshot} from '@/utils/snapshot';

function memory() {
  return {
    settings: useAppSettingsStore.getState().settings,
    profiles: useProfileStore.getState().profiles,
    board: useBoardStore.getState().board,
    photos: usePhotoStore.getState().photos,
    recents: useRecentStore.getState().recents,
    quickBoards: useQuickBoardStore.getState().quickBoards,
    timer: useTimerStore.getState().timer,
  };
}

const edit = change => useBoardStore.getState().edit(change);

/** Each gets one of everything, chosen at random from what the app holds. */
const ACTIONS = {
  addStep: () => edit(board => addStep(board, newId)),
  removeStep: ({panel}) => removePanel(panel.id),
  swap: ({panel}) => edit(board => swapPanels(board, 0, panel.position)),
  layout: () => edit(toggleLayout),
  label: ({panel}) => labelPanel(panel.id, 'Baño "ya" 🚽'),
  check: ({panel}) => togglePanelCheck(panel.id),
  time: ({panel}) => startTimer(panel, 5),
  reset: clearBoard,
  undo: () => useToastStore.getState().toast?.actions[0].onPress(),
  placeRecent: ({panel, recent}) =>
    recent && choosePictures(panel.id, [recent]),
  favorite: ({photo}) => photo && toggleFavorite(photo.id),
  loadQuickBoard: ({quickBoard}) =>
    quickBoard && loadRoutine(quickBoard.snapshot, quickBoard.name),
  addChild: () => addProfile(),
  switchChild: ({profile}) => openProfile(profile.id),
  deleteChild: ({profile}) => deleteProfile(services, profile.id),
  lapse: endPremium,

  async takePhoto({panel}) {
    phone.nextImages = [anImage()];
    const {assets: images} = await launchCameraAsync();
    const origin = {source: 'camera', remoteId: null, credit: null};
    await importPhotos(
      services.photoFiles,
      {panelId: panel.id, images, origin},
      () => {},
    );
  },

  saveQuickBoard() {
    const {board} = memory();
    const saved = aQuickBoard({
      profileId: board.profileId,
      snapshot: takeSnapshot(board),
    });
    return useQuickBoardStore.getState().save(others => [saved, ...others]);
  },

  async restart() {
    const before = memory();
    forgetStores();
    await loadApp(services);
    expect(memory()).toEqual(before);
  },
};

function chooseBy(number) {
  const {board, profiles, photos, recents, quickBoards} = memory();
  const oneOf = items => items[number % items.length];
  return {
    panel: oneOf(board.panels),
    profile: oneOf(profiles),
    photo: oneOf(photos),
    recent: oneOf(recents),
    quickBoard: oneOf(quickBoards),
  };
}

function expectSoundChild({id}) {
  const {panels} = stored(slots.board(id));
  expect(panels.map(panel => panel.role).join()).toMatch(
    /^first,(middle,){0,5}then$/,
  );

  const savedSteps = (stored(slots.quickBoards(id)) ?? []).flatMap(
    ({snapshot}) => snapshot.panels,
  );
  const shownIds = [...panels, ...savedSteps].flatMap(
    step => step.photoId ?? [],
  );
  const ownIds = (stored(slots.photos(id)) ?? []).map(photo => photo.id);
  expect(ownIds).toEqual(expect.arrayContaining(shownIds));
}

it('keeps every child’s data sound through random use and restarts', async () => {
  const action = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(99));

  await fc.assert(
    fc.asyncProperty(
      fc.array(action, {maxLength: 80, size: 'max'}),
      async actions => {
        resetPhone();
        forgetStores();
        await loadApp(services);

        for (const [name, number] of [...actions, ['restart', 0]]) {
          await ACTIONS[name](chooseBy(number));

          expect(stored(slots.profiles)).not.toHaveLength(0);
          stored(slots.profiles).forEach(expectSoundChild);
        }
      },
    ),
    {seed: 1, numRuns: 150},
  );
});
