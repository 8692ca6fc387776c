import {screen} from '@testing-library/react-native';

import {openFromMenu, tap, type} from '@/test/app';
import {enterPin} from '@/test/board';

export function activeChild() {
  return screen
    .getByRole('button', {name: /switch child/})
    .props.accessibilityLabel.replace(', switch child', '');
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
