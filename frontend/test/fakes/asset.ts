import {Platform} from 'react-native';

import {anImage, imageBytes} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';

const SYMBOL = {shows: 'a symbol', width: 1024, height: 1024, format: 'png'};

/** Bundled images as a release build has them. */
export class Asset {
  localUri = null;

  constructor(descriptor) {
    Object.assign(this, descriptor);
  }

  static fromModule() {
    if (Platform.OS === 'ios') {
      return new Asset({uri: 'file:///Pasito.app/assets/symbol.png'});
    }
    // On Android it passes for downloaded, though its address is no file.
    return new Asset({uri: 'assets_symbol', localUri: 'assets_symbol'});
  }

  async downloadAsync() {
    if (this.localUri) return this;
    this.localUri = this.uri.startsWith('file:')
      ? this.uri
      : `${phone.container}/cache/ExponentAsset-symbol.png`;
    phone.files.set(this.localUri, imageBytes(anImage(SYMBOL)));
    return this;
  }
}
