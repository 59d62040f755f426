import { readFileSync } from 'node:fs';
import { z } from 'zod';

const SECRET_MIN_LENGTH = 32;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
// Node and PostgreSQL give abbreviations and offsets, such as CET, different meanings.
const TIME_ZONE_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific)\/)/;

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

function defineInteger(minimum, maximum) {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce
    .number(error)
    .int(error)
    .min(minimum, error)
    .max(maximum, error);
}

const requiredText = z.string('is required');

const secret = requiredText.min(
  SECRET_MIN_LENGTH,
  `must have at least ${SECRET_MIN_LENGTH} characters`,
);

const pemFile = requiredText
  .transform((path, context) => {
    try {
      return readFileSync(path, 'utf8');
    } catch (error) {
      context.addIssue(`cannot be read: ${error.message}`);
      return z.NEVER;
    }
  })
  .pipe(z.string().includes('-----BEGIN', 'must name a PEM file'));

const databaseSettings = z.object({
  DATABASE_URL: requiredText.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://',
  ),
  DATABASE_POOL_SIZE: defineInteger(1, 1000).default(10),
});

const serverSettings = databaseSettings.extend({
  TOKEN_SECRET: secret,
  SESSION_SECRET: secret,
  TLS_CERT_FILE: pemFile,
  TLS_KEY_FILE: pemFile,
  HOST: z.string().optional(),
  PORT: defineInteger(0, 65535).default(8443),
  TOKEN_LIFETIME_DAYS: defineInteger(1, 365).default(30),
  PROCESSOR_TIME_ZONE: z
    .string()
    .refine(
      timeZone => TIME_ZONE_PATTERN.test(timeZone) && isTimeZone(timeZone),
      'must be UTC or an Area/City time zone, such as Europe/London',
    )
    .default('Europe/London'),
  TRUSTED_PROXY_COUNT: defineInteger(0, 10).default(0),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

function parseSettings(schema, environment) {
  const entries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const { data, error } = schema.safeParse(Object.fromEntries(entries));
  if (error) {
    const lines = error.issues.map(
      ({ path, message }) => `  ${path[0]} ${message}`,
    );
    throw new Error(['Invalid settings:', ...lines].join('\n'));
  }
  return data;
}

function toDatabaseConfig(settings) {
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
  };
}

/** Reads only the database settings, for commands that serve no requests. */
export function loadDatabaseConfig(environment) {
  return toDatabaseConfig(parseSettings(databaseSettings, environment));
}

/**
 * Reads the server's settings from environment variables.
 * @throws {Error} Lists every variable that is missing or invalid.
 */
export function loadConfig(environment) {
  const settings = parseSettings(serverSettings, environment);
  return {
    ...toDatabaseConfig(settings),
    tokenSecret: settings.TOKEN_SECRET,
    sessionSecret: settings.SESSION_SECRET,
    tls: { cert: settings.TLS_CERT_FILE, key: settings.TLS_KEY_FILE },
    host: settings.HOST,
    port: settings.PORT,
    tokenLifetimeDays: settings.TOKEN_LIFETIME_DAYS,
    processorTimeZone: settings.PROCESSOR_TIME_ZONE,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
  };
}
