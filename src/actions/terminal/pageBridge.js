import { createPageBridge } from '@/src/console/terminal/pageBridge';

/** The app has one terminal page, which draws every tab. */
export const pageBridge = createPageBridge();
