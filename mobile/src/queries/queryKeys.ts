/** The key prefix of each resource. Invalidating a prefix covers its lists and its records. */
export const queryKeys = {
  profile: ['profile'],
  guestStay: ['guestStay'],
  accessEvents: ['accessEvents'],
  dashboard: ['dashboard'],
  hotel: ['hotel'],
  roomTypes: ['roomTypes'],
  rooms: ['rooms'],
  devices: ['devices'],
  areas: ['areas'],
  stays: ['stays'],
} as const;

export type ResourceName = keyof typeof queryKeys;

/** The resources that a write to the hotel, a room type, a room, a device or an area can change. */
export const PROPERTY_RESOURCES: readonly ResourceName[] = [
  'hotel',
  'roomTypes',
  'rooms',
  'devices',
  'areas',
  'stays',
  'dashboard',
];
