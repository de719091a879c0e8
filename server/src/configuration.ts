import { z } from 'zod';

export function isLoopbackUrl(url: string): boolean {
  return URL.canParse(url) && ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

export const secureUrlSchema = z
  .url()
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'Expected an https URL');

export const storageEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  BLOB_DIRECTORY: z.string(),
});

const serverEnvironmentSchema = storageEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  HASH_SECRET: z.string().min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['error', 'info']).default('info'),
});

const appStoreEnvironmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: z.string(),
  APP_STORE_API_URLS: z
    .string()
    .default('https://api.storekit.apple.com')
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(secureUrlSchema)),
});

const googlePlayEnvironmentSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_FILE: z.string(),
  GOOGLE_PLAY_API_URL: secureUrlSchema.default('https://androidpublisher.googleapis.com'),
});

export interface Configuration extends z.infer<typeof serverEnvironmentSchema> {
  appStore: z.infer<typeof appStoreEnvironmentSchema> | null;
  googlePlay: z.infer<typeof googlePlayEnvironmentSchema> | null;
}

/** An empty variable counts as unset. The error names each faulty variable, and never its value. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${environment[name] ? message : 'Required'}`;
  });
  throw new Error(['Invalid configuration:', ...problems].join('\n'));
}

export function loadConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  /** A store is optional, but any of its variables requires the others. */
  function parseStoreGroup<Values>(prefix: string, schema: z.ZodType<Values>): Values | null {
    const isConfigured = Object.entries(environment).some(
      ([name, value]) => name.startsWith(prefix) && value,
    );
    return isConfigured ? parseEnvironment(schema, environment) : null;
  }
  return {
    ...parseEnvironment(serverEnvironmentSchema, environment),
    appStore: parseStoreGroup('APP_STORE_', appStoreEnvironmentSchema),
    googlePlay: parseStoreGroup('GOOGLE_PLAY_', googlePlayEnvironmentSchema),
  };
}
