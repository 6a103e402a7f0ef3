import { createTransport } from 'nodemailer';
import { ApiError } from './apiError.js';

// Shorter than the app's request timeout, so that the user sees why the request failed.
const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Throws `mail_unavailable` unless the SMTP server accepts `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMail(message: MailMessage): Promise<void> {
    try {
      await transport.sendMail({ ...message, from });
    } catch (error) {
      // The error's message can quote the recipient, which must stay out of the logs.
      const { code } = error as NodeJS.ErrnoException;
      throw new ApiError('mail_unavailable', `SMTP delivery failed with code ${code}`);
    }
  }

  return { sendMail };
}
