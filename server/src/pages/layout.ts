import { html, type Markup } from './html';
import { STYLE } from './style';

const SITE_NAME = 'Athlete Social Fitness';

export interface PageContent {
  title: string;
  description: string;
  /** The link's own path, which the web app and the phone app share: `/p/:id` or `/u/:handle`. */
  path: string;
  /** Link-preview tags whose values are paths on this server. */
  previews: { 'og:image'?: string; 'og:video'?: string };
  body: Markup;
}

export function waysIn(path: string, label: string): Markup {
  return html`<a class="button" href="/app${path}">${label}</a>
    <a class="button quiet" href="athlete:/${path}">Open in the phone app</a>`;
}

export function renderPage(
  origin: string,
  { title, description, path, previews, body }: PageContent,
): string {
  const previewTags = Object.entries(previews).map(
    ([property, address]) => html`<meta property="${property}" content="${origin + address}" />`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#1e293b" />
        <title>${title}</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="${SITE_NAME}" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:url" content="${origin + path}" />
        ${previewTags}
        <meta name="twitter:card" content="summary_large_image" />
        <link rel="icon" href="/app/favicon.ico" />
        ${STYLE}
      </head>
      <body>
        <header>
          <div class="bar">
            <a class="brand" href="/app/">Athlete</a>
            <a class="button" href="/app${path}">Open the app</a>
          </div>
        </header>
        <main>${body}</main>
      </body>
    </html>`.toString();
}
