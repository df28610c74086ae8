export const widgetText = {} as const;
