export const TABLET_VIEWPORT = { width: 768, height: 1024 };
/** The CSS pixels of the default 1280 × 860 window at 200% browser zoom. */
export const ZOOMED_VIEWPORT = { width: 640, height: 430 };
