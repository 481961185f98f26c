import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import {
  defineEnum,
  defineObject,
  makeOptional,
  setDefault,
  type Infer,
} from '@woolgather/domain/validation/schema';
import Joi from 'joi';
import { readEnvironment } from '../../server/src/environment.ts';

/** Puts the preview on Vite's usual 5173 when the API is on 3000. */
export const PREVIEW_PORT_OFFSET = 2173;

const DEFAULT_DATABASE_URL = `postgresql://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/woolgather_dev`;

const devEnvironmentSchema = defineObject({
  DATABASE_URL: setDefault(
    Joi.string()
      .pattern(/^postgres(ql)?:\/\/[^/]*\/[^/?]+/)
      .message(
        '{#label} must look like postgresql://user:password@host:5432/database',
      ),
    DEFAULT_DATABASE_URL,
  ),
  HOST: setDefault(Joi.string(), '127.0.0.1'),
  PORT: setDefault(Joi.number().port(), 3000),
  PUBLIC_URL: makeOptional(Joi.string().uri()),
  MEDIA_DIR: setDefault(Joi.string(), '.data/media'),
  SEED: setDefault(defineEnum(['sample', 'none']), 'sample'),
});

export type DevEnvironment = Infer<typeof devEnvironmentSchema>;

/** A variable set in the environment takes precedence over `.env`. */
export function readDevEnvironment(): DevEnvironment {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  // For a URL without a role, pg falls back on $USER, which containers often leave unset.
  process.env.PGUSER ??= userInfo().username;
  return readEnvironment(devEnvironmentSchema);
}
