import type { ComponentType } from 'react';

export interface AdBannerProps {
  onStatusChange(status: 'loaded' | 'failed'): void;
}

/** Renders one banner. The slot around it has zero height until it reports `loaded`. */
export type AdBanner = ComponentType<AdBannerProps>;
