export const DURATION_MS = { fast: 140, sheetExit: 180, normal: 280, fill: 700 } as const;
