import type {ComponentType} from 'react';

export type AdBannerProps = {onFail: () => void};

/** Without a banner, or once the banner fails, the slot takes no room. */
export type AdSlot = {Banner: ComponentType<AdBannerProps> | null};

export const adSlotWithoutVendor: AdSlot = {Banner: null};
