import type { Person, Profile } from '@athlete/core/api/people';
import { matchQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { peopleApi } from '@/api/people';
import { refreshAccount } from './account';
import { editCache, toggleAtOnce } from './optimistic';
import { changePages, usePages, type Pages } from './paging';
import { dropListedPosts, postCacheKeys } from './postCache';
import { queryClient } from './queryClient';

const profileKey = (handle: string): string[] => ['people', 'profile', handle.toLowerCase()];
const BLOCKED_KEY = ['people', 'blocked'];

export function useAthleteProfile(handle: string): UseQueryResult<Profile> {
  return useQuery({ queryKey: profileKey(handle), queryFn: () => peopleApi.profile(handle), staleTime: 0 });
}

export function useHandleSearch(prefix: string): Pages<Profile> {
  return usePages(['people', 'search', prefix.toLowerCase()], (cursor) => peopleApi.search(prefix, cursor), {
    keepPrevious: true,
  });
}

export function useBlockedPages(): Pages<Person> {
  return usePages(BLOCKED_KEY, peopleApi.blocked);
}

export function setFollowing(
  { id, handle }: Pick<Person, 'id' | 'handle'>,
  following: boolean,
): Promise<void> {
  const key = profileKey(handle);
  const change = (edit: (profile: Profile) => Profile): void =>
    editCache(key, () => void queryClient.setQueryData<Profile>(key, (profile) => profile && edit(profile)));

  return toggleAtOnce({
    id,
    on: following,
    send: () => peopleApi.setFollowing(id, following),
    show: (on) =>
      change((profile) => ({
        ...profile,
        followedByMe: on,
        followerCount: profile.followerCount + Number(on) - Number(profile.followedByMe),
      })),
    settle: (profile) => {
      change(() => profile);
      void queryClient.invalidateQueries({ queryKey: postCacheKeys.feed('following') });
      void refreshAccount();
    },
  });
}

export async function setBlocked(id: string, blocked: boolean): Promise<void> {
  await peopleApi.setBlocked(id, blocked);
  if (blocked) dropListedPosts((post) => post.authorId === id);
  else changePages<Person>(BLOCKED_KEY, (people) => people.filter((person) => person.id !== id));

  // A block reaches comments, profiles, searches and chats. What is off screen is forgotten, the rest read again.
  const isSocial = ({ queryKey }: { queryKey: readonly unknown[] }): boolean =>
    ['posts', 'comments', 'people', 'chat'].includes(String(queryKey[0]));
  // The feeds stay, since the copy on the device is kept true through them.
  queryClient.removeQueries({
    predicate: (query) => isSocial(query) && !matchQuery({ queryKey: postCacheKeys.feeds }, query),
    type: 'inactive',
  });
  void queryClient.invalidateQueries({ predicate: isSocial });
  void refreshAccount();
}
