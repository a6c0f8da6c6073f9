import nodemailer from 'nodemailer';
import { logFailure } from '../log.js';
import { settings } from '../settings.js';

export const canSendMail = () => Boolean(settings.smtpUrl);

/** Sends plain text without being awaited, so that the time an answer takes tells nothing about who has an account. */
export function sendMail({ to, subject, text }) {
  const from = settings.mailFrom ?? `no-reply@${new URL(settings.publicUrl).hostname}`;
  nodemailer
    .createTransport(settings.smtpUrl)
    .sendMail({ from, to: { address: to }, subject, text })
    .catch((error) => logFailure('Sending mail', error));
}
