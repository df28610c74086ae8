export const notificationText = {} as const;
