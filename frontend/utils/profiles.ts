import {AVATAR_COLORS} from '@/constants/palette';
import type {Profile} from '@/types/profile';

/** The oldest profile is the one that the free tier keeps. */
export function defaultProfile(profiles: Profile[]): Profile {
  return profiles.reduce((oldest, profile) =>
    profile.createdAt < oldest.createdAt ? profile : oldest,
  );
}

export function avatarColorAt(index: number): string {
  const colors = Object.values(AVATAR_COLORS);
  return colors[index % colors.length];
}
