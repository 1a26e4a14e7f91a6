import { createRequire } from 'node:module';
import { escapeUTF8 as escapeHtml } from 'entities';
import { API_PREFIX } from '../../domain/media.js';

const WORDS = createRequire(import.meta.url)('../../i18n/messages/mail.json');

// Mail programs drop style sheets, so each element carries its own style. The colours are those of LOOK.md.
const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#faf7f5;color:#3d3734;font:16px/1.5 system-ui,sans-serif',
  card: 'max-width:520px;margin:0 auto;padding:24px;background:#fff;border:1px solid #e8e0db;border-radius:16px',
  eyebrow:
    'margin:0;color:#8f5a5a;font-size:12px;font-weight:600;letter-spacing:2px;text-transform:uppercase',
  title: 'margin:8px 0 16px;color:#191716;font:600 24px/1.25 Georgia,serif',
  note: 'margin:0 0 16px;padding:12px 16px;background:#f3ece8;border-radius:12px',
  button:
    'display:inline-block;padding:14px 24px;background:#9c686d;color:#fff;border:0;border-radius:14px;font:600 16px system-ui,sans-serif;text-decoration:none',
  footer: 'margin:24px 0 0;color:#665e59;font-size:13px',
};

const paragraph = (text) => `<p>${escapeHtml(text)}</p>`;
const link = (url, text, style) => `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(text)}</a>`;

function page(title, parts) {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(title)}</title></head>
<body style="${STYLES.page}"><div style="${STYLES.card}">
<p style="${STYLES.eyebrow}">${WORDS.sender}</p>
<h1 style="${STYLES.title}">${escapeHtml(title)}</h1>
${parts.filter(Boolean).join('\n')}
</div></body>
</html>`;
}

/** A queued message as nodemailer takes it. With no `origin` it has no links. */
export function composeNews({ kind, about, note, path }, { origin, unsubscribeToken }) {
  const words = WORDS.news[kind];
  const name = about.replace(/[\s\p{Cc}]+/gu, ' ');
  const [subject, body] = [words.subject, words.body].map((sentence) =>
    sentence.replace('{about}', () => name),
  );
  const url = origin && origin + path;
  const stopUrl = origin && `${origin}${API_PREFIX}/mail/unsubscribe/${unsubscribeToken}`;

  const text = [
    body,
    note && `${WORDS.note}\n${note}`,
    url && `${words.link}: ${url}`,
    WORDS.why,
    stopUrl && `${WORDS.unsubscribe.link}: ${stopUrl}`,
  ];
  const html = page(subject, [
    paragraph(body),
    note && `<blockquote style="${STYLES.note}">${escapeHtml(note).replaceAll('\n', '<br>')}</blockquote>`,
    url && link(url, words.link, STYLES.button),
    `<p style="${STYLES.footer}">${WORDS.why} ${stopUrl ? link(stopUrl, WORDS.unsubscribe.link, 'color:#8f5a5a') : ''}</p>`,
  ]);
  const headers = {
    'Auto-Submitted': 'auto-generated',
    ...(stopUrl && {
      // Marked as prepared, or nodemailer would fold the long address onto a line of its own.
      'List-Unsubscribe': { prepared: true, value: `<${stopUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    }),
  };
  return { subject, text: text.filter(Boolean).join('\n\n'), html, headers };
}

export const UNSUBSCRIBE_PAGE = page(WORDS.unsubscribe.title, [
  paragraph(WORDS.unsubscribe.message),
  `<form method="post"><button style="${STYLES.button}">${WORDS.unsubscribe.link}</button></form>`,
]);

export const UNSUBSCRIBED_PAGE = page(WORDS.unsubscribe.doneTitle, [
  paragraph(WORDS.unsubscribe.doneMessage),
]);
