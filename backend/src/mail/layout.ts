import type { Locale } from '@stayfob/contracts';
import escapeHtml from 'escape-html';
import type { MailMessage } from './Mailer';

export type MailBlock =
  | { type: 'paragraph' | 'code' | 'footnote'; text: string }
  | { type: 'image'; cid: string; alt: string };

const STYLE_BY_BLOCK_TYPE = {
  paragraph: 'margin:0 0 16px;font-size:17px;line-height:24px',
  code: 'margin:0 0 16px;padding:20px;border-radius:16px;background:#0B4F4A;color:#FFFFFF;font:bold 30px monospace;letter-spacing:4px;text-align:center',
  footnote: 'margin:0;font-size:14px;line-height:20px;color:#4C5F5C',
};

function renderBlock(block: MailBlock): string {
  return block.type === 'image'
    ? `<p style="margin:0 0 16px;text-align:center"><img src="cid:${block.cid}" alt="${escapeHtml(block.alt)}" width="200" height="200"></p>`
    : `<p style="${STYLE_BY_BLOCK_TYPE[block.type]}">${escapeHtml(block.text)}</p>`;
}

/** Renders the text part and the HTML part from the same blocks. */
export function renderMessage(
  to: string,
  locale: Locale,
  subject: string,
  blocks: MailBlock[],
): MailMessage {
  const text = blocks.flatMap((block) => (block.type === 'image' ? [] : block.text)).join('\n\n');
  const html = `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 16px;background:#E6EFED;color:#0F1B1A;font-family:system-ui,sans-serif">
<div style="max-width:480px;margin:0 auto;padding:24px;border-radius:28px;background:#FFFFFF">
<p style="margin:0 0 8px;font-weight:bold;color:#0B5C56">Stayfob</p>
<h1 style="margin:0 0 16px;font-size:22px">${escapeHtml(subject)}</h1>
${blocks.map(renderBlock).join('\n')}
</div>
</body>
</html>`;
  return { to, subject, text, html };
}
