import type { MailMessage } from '../../common/mailer.js';

const SANS_SERIF = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const SERIF = "Georgia, 'Times New Roman', serif";
const FOOTER = "Didn't ask for a code? You can ignore this email. Nobody can sign in without it.";

export function renderSignInEmail(to: string, code: string, lifetimeMin: number): MailMessage {
  const instructions = `Enter it in the app within ${lifetimeMin} minutes. It works once.`;
  return {
    to,
    subject: `${code} is your Lorepike sign-in code`,
    text: `Your Lorepike sign-in code is ${code}\n\n${instructions}\n\n${FOOTER}\n`,
    html: renderHtml(code, instructions),
  };
}

// Tables and inline styles are the layout that every mail client renders.
function renderHtml(code: string, instructions: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Lorepike sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #F2EFE9;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 440px; font: 16px/24px ${SANS_SERIF}; color: #1C1C1E; text-align: center;">
      <tr>
        <td style="padding: 24px; background: #1C1C2E; border-radius: 16px 16px 0 0;
          font: 600 28px/34px ${SERIF}; color: #F2F2F7;">Lorepike</td>
      </tr>
      <tr>
        <td style="padding: 32px 24px; background: #FFFFFF; border-radius: 0 0 16px 16px;">
          <h1 style="margin: 0; font: 600 22px/28px ${SERIF};">Your sign-in code</h1>
          <p style="margin: 24px 0; padding: 16px 0 16px 8px; background: #F2EFE9; border-radius: 14px;
            font: 700 34px/40px Menlo, Consolas, monospace; letter-spacing: 8px;">${code}</p>
          <p style="margin: 0;">${instructions}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; font-size: 14px; line-height: 20px; color: #63636A;">${FOOTER}</td>
      </tr>
    </table>
  </body>
</html>
`;
}
