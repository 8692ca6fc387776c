import {useState} from 'react';

import {phone} from '@/test/fakes/phone';

/** Like the real one, it stays at its end and is silent until it is rewound. */
function createPlayer() {
  let isAtEnd = false;
  return {
    async seekTo(seconds) {
      isAtEnd = seconds > 0;
    },
    play() {
      if (!isAtEnd) phone.chimes += 1;
      isAtEnd = true;
    },
  };
}

export function useAudioPlayer() {
  return useState(createPlayer)[0];
}

export async function setAudioModeAsync() {}
