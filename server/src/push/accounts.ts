import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { messageOf } from '../log.ts';
import type { Settings } from '../settings.ts';
import { APNS_URL, type AppleAccount } from './apns.ts';
import type { GoogleAccount } from './fcm.ts';

/** A platform with no account has its pushes recorded instead. */
export interface PushAccounts {
  ios?: AppleAccount;
  android?: GoogleAccount;
}

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url().default('https://oauth2.googleapis.com/token'),
});

const APNS_SETTINGS = [
  'STORM_ALERT_APNS_KEY_FILE',
  'STORM_ALERT_APNS_KEY_ID',
  'STORM_ALERT_APNS_TEAM_ID',
  'STORM_ALERT_APNS_TOPIC',
] as const;

/** A bad key stops the start, rather than the first storm's alerts. Its text is never quoted. */
function readKeyFile<T>(
  setting: string,
  path: string,
  expected: string,
  parse: (text: string) => T,
): T {
  let text: string;
  try {
    text = new TextDecoder().decode(readFileSync(path));
  } catch (cause) {
    throw new Error(`${setting}: ${messageOf(cause)}.`, { cause });
  }
  try {
    return parse(text);
  } catch {
    throw new Error(`${setting}: ${path} is not ${expected}.`);
  }
}

const checkedKey = (pem: string): string =>
  String(createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }));

function appleAccount(settings: Settings): AppleAccount | undefined {
  const [file, keyId, teamId, topic] = APNS_SETTINGS.map((name) => settings[name]);
  const missing = APNS_SETTINGS.filter((name) => !settings[name]);
  if (missing.length === APNS_SETTINGS.length) return undefined;
  if (!file || !keyId || !teamId || !topic)
    throw new Error(`Apple's push service also needs ${missing.join(', ')}.`);
  const key = readKeyFile(APNS_SETTINGS[0], file, 'a .p8 private key', checkedKey);
  const url = settings.STORM_ALERT_APNS_URL ?? APNS_URL[settings.STORM_ALERT_APNS_ENVIRONMENT];
  return { url, topic, key, keyId, teamId };
}

function googleAccount(settings: Settings): GoogleAccount | undefined {
  const { STORM_ALERT_FCM_KEY_FILE: file, STORM_ALERT_FCM_URL: url } = settings;
  if (!file) return undefined;
  return readKeyFile('STORM_ALERT_FCM_KEY_FILE', file, 'a service account’s JSON key', (text) => {
    const account = serviceAccountSchema.parse(JSON.parse(text));
    return { ...account, url, private_key: checkedKey(account.private_key) };
  });
}

export function readPushAccounts(settings: Settings): PushAccounts {
  return { ios: appleAccount(settings), android: googleAccount(settings) };
}

/** Says which phones are left out, or null if none is. */
export function pushWarning({ ios, android }: PushAccounts): string | null {
  if (ios && android) return null;
  const phone = ios ? 'Android phone' : android ? 'iPhone' : 'phone';
  return `Push credentials are missing: alerts are recorded, but no ${phone} will be reached.`;
}
