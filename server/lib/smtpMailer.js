import nodemailer from 'nodemailer';

// The app gives up on a request after 15 s.
const TIMEOUTS = { connectionTimeout: 6000, greetingTimeout: 6000, socketTimeout: 12_000 };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport({ url: SMTP_URL, ...TIMEOUTS }, { from: MAIL_FROM });
  return { send: (to, subject, text) => transport.sendMail({ to, subject, text }) };
}
