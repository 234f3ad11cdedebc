import type { Page } from '@athlete/core/api/envelope';
import type { Person, Profile } from '@athlete/core/api/people';
import { bodyOf, http, setMark } from './client';

export const peopleApi = {
  profile: (handle: string): Promise<Profile> => bodyOf(http.get(`/users/${encodeURIComponent(handle)}`)),
  search: (prefix: string, cursor?: string): Promise<Page<Profile>> =>
    bodyOf(http.get('/search', { params: { prefix, cursor } })),
  setFollowing: (id: string, following: boolean): Promise<Profile> =>
    setMark(`/users/${id}/follow`, following),
  setBlocked: (id: string, blocked: boolean): Promise<void> => setMark(`/users/${id}/block`, blocked),
  blocked: (cursor?: string): Promise<Page<Person>> => bodyOf(http.get('/me/blocks', { params: { cursor } })),
};
