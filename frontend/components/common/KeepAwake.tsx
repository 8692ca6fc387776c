import {useKeepAwake} from 'expo-keep-awake';

export default function KeepAwake() {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}
