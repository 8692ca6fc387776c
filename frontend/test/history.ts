import {screen} from '@testing-library/react-native';

import {launch, openFromMenu} from '@/test/app';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium} from '@/test/stored';

export async function launchWithPremium(child) {
  givenChild(child);
  givenPremium();
  await launch();
}

export async function openHistoryOf(entries) {
  await launchWithPremium({entries});
  await openFromMenu('History');
}

/** What a screen reader says of each entry in History. */
export function entryNames() {
  return screen
    .queryAllByLabelText(/, (Completed|Needed more time), /)
    .map(card => card.props.accessibilityLabel);
}

export function daysRead() {
  const keys = phone.reads.filter(key => key.startsWith('log:'));
  return [...new Set(keys.map(key => key.split(':')[2]))];
}

/** The words of the last shared PDF, without its markup. */
export function sharedWords() {
  const [, body] = phone.shared.at(-1).text.split('<body>');
  return body.replace(/(<[^>]*>|\s)+/g, ' ').trim();
}
