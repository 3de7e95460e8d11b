/** A version 4 UUID. A page opened over plain HTTP on a local network has no `crypto.randomUUID`. */
export function randomUUID(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/[xv]/g, (kind, at: number) =>
    (kind === 'x' ? digits[at]! % 16 : 8 + (digits[at]! % 4)).toString(16),
  );
}
