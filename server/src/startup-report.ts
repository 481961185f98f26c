import type { Logger } from 'pino';
import type { Environment } from './environment.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { listMissingFfmpegParts } from './videos/ffmpeg-program.ts';

async function reportMail(
  { SMTP_URL, MAIL_FROM }: Environment,
  logger: Logger,
): Promise<void> {
  try {
    await createSmtpMailer(SMTP_URL, MAIL_FROM).verifyConnection();
    logger.info('Mail is ready');
  } catch (error) {
    logger.warn(
      { reason: (error as Error).message },
      'Mail is not ready: codes cannot be sent through SMTP_URL',
    );
  }
}

async function reportFfmpeg(logger: Logger): Promise<void> {
  const missing = await listMissingFfmpegParts();
  if (missing.length === 0) {
    logger.info('FFmpeg is ready');
  } else {
    logger.warn({ missing }, 'FFmpeg is not ready: videos cannot be published');
  }
}

/** Logs whether mail and FFmpeg work. The server runs without either, so this never rejects. */
export async function reportDependencies(
  environment: Environment,
  logger: Logger,
): Promise<void> {
  await Promise.all([reportMail(environment, logger), reportFfmpeg(logger)]);
}
