export const accessLog = {};
