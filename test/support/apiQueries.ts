import { requireSuccess, type ApiClient } from './apiClient';

export async function listItems(client: ApiClient, path: string): Promise<any[]> {
  return (await requireSuccess(client.get(path))).items;
}

/** Returns one field of each item. */
export async function listValues(client: ApiClient, path: string, field: string) {
  return (await listItems(client, path)).map((item) => item[field]);
}

/** Follows `next_cursor` until it is null, and returns each page's items. `path` has a query. */
export async function listPages(client: ApiClient, path: string) {
  let page = await requireSuccess(client.get(path));
  const pages: any[][] = [page.items];
  while (page.next_cursor !== null) {
    page = await requireSuccess(client.get(`${path}&cursor=${page.next_cursor}`));
    pages.push(page.items);
  }
  return pages;
}

export async function getGuestStay(guest: ApiClient) {
  return (await requireSuccess(guest.get('/stay'))).stay;
}

/** Returns the floors of each area that the guest sees, by the area's name. */
export async function getFloorsByArea(guest: ApiClient) {
  const { areas } = await getGuestStay(guest);
  return Object.fromEntries(areas.map((area: any) => [area.name, area.floors]));
}
