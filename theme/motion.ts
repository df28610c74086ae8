export const DURATION_MS = { fast: 140, sheetExit: 180, normal: 280, fill: 700 } as const;

export const RELEASE_SPRING = { damping: 16, stiffness: 320, mass: 0.7 } as const;
