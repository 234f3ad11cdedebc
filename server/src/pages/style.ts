import { html } from './html';

/** The app's slate look, inline so that a page is one request. */
export const STYLE = html`<style>
  :root {
    color-scheme: dark;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: #0f172a;
    color: #f8fafc;
    font:
      16px/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  h1 {
    font-size: 24px;
    line-height: 1.25;
  }
  h2 {
    font-size: 18px;
  }
  ul {
    padding: 0;
    list-style: none;
  }
  body > header {
    background: #1e293b;
  }
  .bar,
  main {
    max-width: 560px;
    margin: auto;
  }
  .bar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 8px 16px;
  }
  .brand {
    font-size: 20px;
    font-weight: 700;
    line-height: 44px;
  }
  main {
    padding-bottom: 32px;
  }
  .stack {
    display: grid;
    gap: 12px;
    padding: 16px;
  }
  .centred {
    justify-items: center;
    text-align: center;
  }
  .person {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
  }
  .avatar {
    flex: none;
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    padding: 2px;
    border: 2px solid #3b82f6;
    border-radius: 50%;
    background: #1e293b;
    font-weight: 700;
    object-fit: cover;
  }
  .centred .avatar {
    width: 104px;
    height: 104px;
    font-size: 40px;
  }
  .muted {
    color: #a3b1c6;
    font-size: 14px;
  }
  .chip {
    padding: 2px 10px;
    border-radius: 12px;
    background: #7cb7fb21;
    color: #7cb7fb;
    font-size: 13px;
    font-weight: 600;
    white-space: nowrap;
  }
  .media {
    display: block;
    width: 100%;
    height: auto;
    max-height: 80vh;
    background: #1e293b;
    object-fit: contain;
  }
  .text {
    white-space: pre-wrap;
  }
  .comment {
    padding: 8px 12px 12px;
    border-radius: 16px;
    background: #1e293b;
  }
  .comment + .comment {
    margin-top: 8px;
  }
  .button {
    display: block;
    padding: 10px 16px;
    border-radius: 8px;
    background: #2563eb;
    font-weight: 600;
    text-align: center;
  }
  .button.quiet {
    background: #334155;
  }
  .tiles,
  .grid {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 8px;
    width: 100%;
  }
  .tiles li {
    padding: 12px 4px;
    border-radius: 12px;
    background: #1e293b;
  }
  .tiles b {
    display: block;
    font-size: 20px;
  }
  .grid {
    gap: 2px;
  }
  .grid img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    background: #1e293b;
    object-fit: cover;
  }
</style>`;
