import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { messageOf } from '../log.ts';
import type { Settings } from '../settings.ts';
import { APNS_URL, apnsSender } from './apns.ts';
import { recordingSender } from './recording.ts';
import type { Sender, Senders } from './sender.ts';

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

function iosSender(settings: Settings): Sender | undefined {
  const [file, keyId, teamId, topic] = APNS_SETTINGS.map((name) => settings[name]);
  const missing = APNS_SETTINGS.filter((name) => !settings[name]);
  if (missing.length === APNS_SETTINGS.length) return undefined;
  if (!file || !keyId || !teamId || !topic)
    throw new Error(`Apple's push service also needs ${missing.join(', ')}.`);
  const key = readKeyFile(APNS_SETTINGS[0], file, 'a .p8 private key', checkedKey);
  const url = settings.STORM_ALERT_APNS_URL ?? APNS_URL[settings.STORM_ALERT_APNS_ENVIRONMENT];
  return apnsSender({ url, topic, key, keyId, teamId });
}

async function androidSender({
  STORM_ALERT_FCM_KEY_FILE: file,
  STORM_ALERT_FCM_URL: url,
}: Settings): Promise<Sender | undefined> {
  if (!file) return undefined;
  const { fcmSender, serviceAccountSchema } = await import('./fcm.ts');
  return fcmSender(
    readKeyFile('STORM_ALERT_FCM_KEY_FILE', file, 'a service account’s JSON key', (text) => {
      const account = serviceAccountSchema.parse(JSON.parse(text));
      return { ...account, private_key: checkedKey(account.private_key) };
    }),
    url,
  );
}

export async function createSenders(settings: Settings): Promise<Senders> {
  const recording = recordingSender();
  return {
    ios: iosSender(settings) ?? recording,
    android: (await androidSender(settings)) ?? recording,
    web: recording,
  };
}

/** Says which phones are left out, or null if none is. */
export function pushWarning({ ios, android }: Senders): string | null {
  const [noIos, noAndroid] = [ios, android].map(({ name }) => name === 'recording');
  if (!noIos && !noAndroid) return null;
  return `Push credentials are missing: alerts are recorded, but no ${noIos && noAndroid ? 'phone' : noIos ? 'iPhone' : 'Android phone'} will be reached.`;
}
