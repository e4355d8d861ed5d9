export const staffStays = {};
