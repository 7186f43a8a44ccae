import { createSmtpMailSender } from './accounts/mailSender';
import { createGatewaySmsSender } from './accounts/smsSender';
import type { Config } from './config';
import type { ServerContext } from './context';
import { connectDatabase } from './database/connection';
import { FEATURES } from './features';
import { createLogger } from './logger';
import { createDirectoryMediaStore } from './media/directoryMediaStore';
import type { MediaStore } from './media/mediaStore';
import { getS3Settings } from './media/s3Settings';
import { createPooledScorer } from './scoring/recordingScorer';
import { createTextPreparer } from './scoring/textPreparer';
import { createTakeQueue } from './works/takeQueue';

// These takes use the database or the media store while the others are being scored.
const TAKES_IN_IO_COUNT = 6;

export type ContextOverrides = Partial<Omit<ServerContext, 'config' | 'features' | 'database'>>;

async function createMediaStore(config: Config): Promise<MediaStore> {
  const s3Settings = getS3Settings(config);
  if (!s3Settings) return createDirectoryMediaStore(config.MEDIA_DIRECTORY);
  // The AWS SDK is slow to load.
  const { createS3MediaStore } = await import('./media/s3MediaStore');
  return createS3MediaStore(s3Settings);
}

/** Creates the production implementation of every dependency that overrides does not supply. */
export async function createContext(
  config: Config,
  overrides: ContextOverrides = {},
): Promise<ServerContext> {
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    features: FEATURES,
    clock: { getNow: () => new Date() },
    database: connectDatabase(config.DATABASE_URL, logger),
    mediaStore: await createMediaStore(config),
    mailSender: createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
    smsSender: config.SMS_GATEWAY_URL
      ? createGatewaySmsSender(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN)
      : null,
    purchaseVerifier: null,
    scorer: createPooledScorer(config.SCORER_THREAD_COUNT),
    textPreparer: createTextPreparer(),
    takeQueue: createTakeQueue(config.SCORER_THREAD_COUNT + TAKES_IN_IO_COUNT),
    ...overrides,
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await Promise.all([
    context.scorer.close(),
    context.textPreparer.close(),
    context.database.$client.end(),
  ]);
}
