/** No link leads anywhere, so none can lead around the lock or a PIN. */
export function redirectSystemPath({
  initial,
}: {
  initial: boolean;
}): string | null {
  return initial ? '/' : null;
}
