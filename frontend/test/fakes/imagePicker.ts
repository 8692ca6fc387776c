import {imageBytes, temporaryUri} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';

function copyToCache(image) {
  const uri = temporaryUri(image.format);
  phone.files.set(uri, imageBytes(image));
  return {uri, mimeType: `image/${image.format}`};
}

async function launch(limit) {
  const assets = phone.nextImages.splice(0).slice(0, limit).map(copyToCache);
  if (assets.length === 0) return {canceled: true, assets: null};
  if (!phone.closesAppBehindPicker) return {canceled: false, assets};

  phone.pendingImages = assets;
  return new Promise(() => {});
}

export async function getCameraPermissionsAsync() {
  return {granted: phone.isCameraAllowed};
}

export async function requestCameraPermissionsAsync() {
  return getCameraPermissionsAsync();
}

export async function launchCameraAsync() {
  if (!phone.isCameraAllowed) throw new Error('Missing camera permission');
  return launch(1);
}

export function launchImageLibraryAsync({
  allowsMultipleSelection,
  selectionLimit,
}) {
  return launch(allowsMultipleSelection ? selectionLimit : 1);
}

export async function getPendingResultAsync() {
  const assets = phone.pendingImages;
  phone.pendingImages = null;
  return assets && {canceled: false, assets};
}
