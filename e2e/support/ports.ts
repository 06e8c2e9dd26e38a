/** `E2E_PORT` moves all three ports, so that two checkouts can test at once. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5180);
export const SERVER_PORT = PREVIEW_PORT + 1;
export const SMTP_PORT = PREVIEW_PORT + 2;

export const MAILBOX_DIRECTORY = 'build/mailbox';
