import type {Directory, File} from 'expo-file-system';

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}
