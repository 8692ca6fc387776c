import {fireEvent, screen} from '@testing-library/react-native';
import {AxiosError, CanceledError} from 'axios';

import {backend} from '@/services/backend';
import {launch, press, tap, wait} from '@/test/app';
import {panels} from '@/test/board';
import {phone} from '@/test/fakes/phone';
import {givenEmptyBoard, givenPremium} from '@/test/stored';

export const SEARCH_FIELD = 'Search for a photo';

export function aStockPhoto(credit) {
  return {
    id: `p_${credit}`,
    thumbUrl: `https://photos.test/${credit}-small.jpg`,
    fullUrl: `https://photos.test/${credit}.jpg`,
    credit,
  };
}

/** Answers each query as told, and returns the list of requests that went out. */
export function givenBackend(replies) {
  const requests = [];
  backend.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      if (!phone.isOnline)
        return reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
      requests.push(backend.getUri(config));
      const {
        status = 200,
        results = [],
        delayMs = 0,
      } = replies[config.params.q];
      config.signal.addEventListener('abort', () =>
        reject(new CanceledError()),
      );
      setTimeout(() => {
        if (status === 200)
          resolve({status, data: {results}, headers: {}, config});
        else
          reject(
            new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE),
          );
      }, delayMs);
    });
  return requests;
}

export async function openPhotoSearch() {
  givenEmptyBoard();
  givenPremium();
  await launch();
  await press(panels()[0]);
  await tap('Search');
}

export async function pressEnter() {
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await wait(1);
}

export async function searchFor(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await pressEnter();
}
