import {screen} from '@testing-library/react-native';

import {openFromMenu, tap, type} from '@/test/app';
import {enterPin} from '@/test/board';
import {phone} from '@/test/fakes/phone';

export function activeChild() {
  return screen
    .getByRole('button', {name: /switch child/})
    .props.accessibilityLabel.replace(', switch child', '');
}

/** Every key, file and secret of a child, with what it holds. */
export function belongingsOf(profileId) {
  return [...phone.storage, ...phone.files, ...phone.secrets].filter(([name]) =>
    name.includes(profileId),
  );
}

export async function switchTo(name) {
  await tap(/switch child/);
  await tap(name);
}

export async function editChild(name) {
  await openFromMenu('Profiles');
  await tap(`Edit ${name}`);
}

export async function confirmDeletion(typedName) {
  await type(/to confirm/, typedName);
  await tap('Delete');
}

export async function deleteChild(name, typedName = name) {
  await editChild(name);
  await tap('Delete profile');
  await confirmDeletion(typedName);
}

export async function enterWrongPins(count) {
  for (let tries = 0; tries < count; tries++) await enterPin('0000');
}
