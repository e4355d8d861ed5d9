export const common = { cancel: 'Cancel' };
