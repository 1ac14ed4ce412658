import MarkdownIt from 'markdown-it';

// HTML in the source is shown as text.
const markdown = new MarkdownIt({ linkify: true });

// The app shows these pages in a frame, which a link must not replace.
markdown.renderer.rules.link_open = (tokens, index, options, _env, renderer) => {
  tokens[index]?.attrSet('target', '_blank');
  tokens[index]?.attrSet('rel', 'noreferrer');
  return renderer.renderToken(tokens, index, options);
};

const STYLE = `
:root { color-scheme: light dark; --text: #12171b; --ground: #fff; --link: #176cc2; }
@media (prefers-color-scheme: dark) { :root { --text: #edeff1; --ground: #141618; --link: #6ab4f5; } }
body { font: .9375rem/1.45 -apple-system, 'Segoe UI', Roboto, sans-serif;
  color: var(--text); background: var(--ground);
  max-width: 40rem; margin: 0 auto; padding: 0 1rem 1rem; overflow-wrap: break-word; }
h1 { font-size: 1.25rem; } h2 { font-size: 1rem; margin: 1.5rem 0 0; } p, ul { margin: .5rem 0; }
ul { padding-left: 1.25rem; } a { color: var(--link); }`;

/** A Markdown text as a whole page, with no scripts, readable in light and dark. */
export function renderPage(text: string): string {
  const title = markdown.utils.escapeHtml(/^# (.*)/m.exec(text)?.[1] ?? 'Voice Match');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main>${markdown.render(text)}</main>
</html>`;
}
