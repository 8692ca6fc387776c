import * as ImagePicker from 'expo-image-picker';

import type {IncomingImage} from '@/types/photo';
import {Refusal} from '@/utils/refusal';

export async function askForCamera(): Promise<boolean> {
  const {granted} = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

export async function isCameraAllowed(): Promise<boolean> {
  const {granted} = await ImagePicker.getCameraPermissionsAsync();
  return granted;
}

export async function takePhoto(): Promise<IncomingImage[]> {
  try {
    const {assets} = await ImagePicker.launchCameraAsync({
      mediaTypes: ['images'],
    });
    return assets ?? [];
  } catch {
    throw new Refusal('noCamera');
  }
}

/** The system's picker needs no permission, and shows what the adult allows. */
export async function pickPhotos(limit: number): Promise<IncomingImage[]> {
  try {
    const {assets} = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return assets ?? [];
  } catch {
    throw new Refusal('unreadableImage');
  }
}

/** What was picked while Android had closed the app. It is handed over once. */
export async function recoverPickedPhotos(): Promise<IncomingImage[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}
