import { z } from 'zod';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'expected an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));

const address = (fallback: string): z.ZodType<string> => webAddress.default(fallback);

const positive = z.coerce
  .number({ error: 'expected a number' })
  .positive('expected a number above 0');

const settingsSchema = z.strictObject({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://…')
    .optional(),
  STORM_ALERT_WEB_DIR: z.string().optional(),
  STORM_ALERT_TRUST_PROXY: z.string().optional(),
  STORM_ALERT_REQUESTS_PER_MINUTE: positive.optional(),
  STORM_ALERT_NEW_DEVICES_PER_HOUR: positive.default(120),
  STORM_ALERT_OPERATOR_NAME: z.string().optional(),
  STORM_ALERT_OPERATOR_CONTACT: z.string().optional(),

  STORM_ALERT_DPC_URL: address('https://radar-api.protezionecivile.it'),
  STORM_ALERT_DPC_ORIGIN: address('https://radar.protezionecivile.it'),
  STORM_ALERT_ARPA_URL: address('https://www.arpa.piemonte.it/rischi_naturali/radar'),
  STORM_ALERT_OPERA_URL: address('https://s3.waw3-1.cloudferro.com/openradar-24h'),
  STORM_ALERT_METEOHUB_URL: address('https://meteohub.agenziaitaliameteo.it'),
  STORM_ALERT_ESOH_URL: address('https://observations.meteogate.eu'),
  STORM_ALERT_FEED_TIMEOUT_SECONDS: positive.default(20),

  STORM_ALERT_APNS_KEY_FILE: z.string().optional(),
  STORM_ALERT_APNS_KEY_ID: z.string().optional(),
  STORM_ALERT_APNS_TEAM_ID: z.string().optional(),
  STORM_ALERT_APNS_TOPIC: z.string().optional(),
  STORM_ALERT_APNS_ENVIRONMENT: z
    .enum(['production', 'sandbox'], 'expected production or sandbox')
    .default('production'),
  STORM_ALERT_APNS_URL: webAddress.optional(),
  STORM_ALERT_FCM_KEY_FILE: z.string().optional(),
  STORM_ALERT_FCM_URL: address('https://fcm.googleapis.com'),

  // The app's build reads these, often in the same shell. The server ignores them.
  STORM_ALERT_APP_ID: z.string().optional(),
  STORM_ALERT_BUILD: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A blank setting counts as unset. A misspelt one is refused, since it would silently do nothing. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const ours = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(
      ([name, value]) => value && (name === 'DATABASE_URL' || name.startsWith('STORM_ALERT_')),
    );
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(ours));
  if (data) return data;
  const issue = error.issues[0]!;
  throw new Error(
    issue.code === 'unrecognized_keys'
      ? `There is no setting ${issue.keys[0]}.`
      : `${String(issue.path[0])}: ${issue.message}.`,
  );
}
