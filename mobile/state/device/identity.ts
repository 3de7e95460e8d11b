import { randomUUID } from '../platform/uuid';
import { vault } from '../platform/vault';

export const CREDENTIAL_KEY = 'storm-alert.credential';

let loading: Promise<string> | undefined;

async function loadOrCreate(): Promise<string> {
  const kept = await vault.getItem(CREDENTIAL_KEY);
  if (kept !== null) return kept;
  const secret = (randomUUID() + randomUUID()).replaceAll('-', '');
  const created = `${randomUUID()}.${secret}`;
  await vault.setItem(CREDENTIAL_KEY, created);
  return created;
}

/** `<deviceId>.<secret>`, made on first use. */
export function credential(): Promise<string> {
  loading ??= loadOrCreate().finally(() => (loading = undefined));
  return loading;
}

/** The iOS keychain outlives an uninstall, and the old id would bring alerts for unlisted places. */
export function discardCredential(): Promise<void> {
  return vault.removeItem(CREDENTIAL_KEY);
}
