import type { Person, Profile } from '@athlete/core/api/people';
import type { Post, PostComment } from '@athlete/core/api/posts';
import { pluralize } from '@athlete/core/text';
import { html, type Markup } from './html';
import { type PageContent, waysIn } from './layout';

const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

function excerpt(text: string, length: number): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return characters.slice(0, length).join('') + (characters.length > length ? '…' : '');
}

function avatar({ avatarUrl, handle }: Person): Markup {
  return avatarUrl
    ? html`<img class="avatar" src="${avatarUrl}" alt="" />`
    : html`<span class="avatar" aria-hidden="true">${handle.charAt(0).toUpperCase()}</span>`;
}

function sampleLabel({ isSample }: Person): Markup | false {
  return isSample && html`<span class="chip">Sample</span>`;
}

function byline(author: Person, createdAt: string): Markup {
  return html`<a class="person" href="/u/${author.handle}">
    ${avatar(author)}
    <span>
      <b>${author.displayName}</b> ${sampleLabel(author)}<br />
      <span class="muted">@${author.handle} · ${dayFormat.format(new Date(createdAt))}</span>
    </span>
  </a>`;
}

function describeMedia(post: Post): string {
  return `${post.mediaType === 'video' ? 'Video' : 'Photo'} by ${post.author.displayName}`;
}

function media(post: Post): Markup {
  const size = html`width="${post.width}" height="${post.height}"`;
  return post.mediaType === 'video'
    ? html`<video
        class="media"
        src="${post.mediaUrl}"
        poster="${post.thumbUrl}"
        ${size}
        controls
        muted
        playsinline
        preload="none"
      ></video>`
    : html`<img class="media" src="${post.mediaUrl}" ${size} alt="${describeMedia(post)}" />`;
}

function commentItem({ author, createdAt, text }: PostComment): Markup {
  return html`<li class="comment">
    ${byline(author, createdAt)}
    <p class="text">${text}</p>
  </li>`;
}

export function postPage(post: Post, firstComments: PostComment[]): PageContent {
  const path = `/p/${post.id}`;
  return {
    title: `${post.author.displayName} (@${post.author.handle})`,
    description: excerpt(post.caption, 160) || describeMedia(post),
    path,
    previews:
      post.mediaType === 'video'
        ? { 'og:image': post.thumbUrl, 'og:video': post.mediaUrl }
        : { 'og:image': post.mediaUrl },
    body: html`<div class="stack">${byline(post.author, post.createdAt)}</div>
      ${media(post)}
      <div class="stack">
        <p class="muted">${pluralize(post.likeCount, 'like')} · ${pluralize(post.commentCount, 'comment')}</p>
        <p class="text">${post.caption}</p>
        ${
          firstComments.length > 0 &&
          html`<h2>Comments</h2>
            <ul>
              ${firstComments.map(commentItem)}
            </ul>`
        }
        ${waysIn(path, 'Like or comment')}
      </div>`,
  };
}

function countTile(count: number, label: string): Markup {
  return html`<li><b>${count.toLocaleString('en-US')}</b><span class="muted">${label}</span></li>`;
}

function gridCell(post: Post): Markup {
  const label = excerpt(post.caption, 60) || describeMedia(post);
  return html`<li>
    <a href="/p/${post.id}"><img src="${post.thumbUrl}" alt="${label}" loading="lazy" /></a>
  </li>`;
}

export function profilePage(profile: Profile, newestPosts: Post[]): PageContent {
  const path = `/u/${profile.handle}`;
  const image = profile.avatarUrl ?? newestPosts[0]?.thumbUrl;
  const facts = [
    profile.sport,
    pluralize(profile.postCount, 'post'),
    pluralize(profile.followerCount, 'follower'),
  ];
  return {
    title: `${profile.displayName} (@${profile.handle})`,
    description: facts.filter(Boolean).join(' · '),
    path,
    previews: image ? { 'og:image': image } : {},
    body: html`<div class="stack centred">
        ${avatar(profile)}
        <div>
          <h1>${profile.displayName}</h1>
          <p class="muted">@${profile.handle}</p>
        </div>
        <p>${!!profile.sport && html`<span class="chip">${profile.sport}</span>`} ${sampleLabel(profile)}</p>
        <ul class="tiles">
          ${countTile(profile.postCount, 'Posts')} ${countTile(profile.followerCount, 'Followers')}
          ${countTile(profile.followingCount, 'Following')}
        </ul>
      </div>
      <div class="stack">${waysIn(path, `Follow @${profile.handle}`)}</div>
      <ul class="grid">
        ${newestPosts.map(gridCell)}
      </ul>`,
  };
}

export const MISSING_PAGE: PageContent = {
  title: 'Not available',
  description: 'This link no longer leads anywhere.',
  path: '/',
  previews: {},
  body: html`<div class="stack centred">
    <h1>Not available</h1>
    <p class="muted">It may have been deleted, or the link may be incomplete.</p>
    <a class="button" href="/app/">Explore other posts</a>
  </div>`,
};
