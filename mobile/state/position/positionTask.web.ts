/** A page has no background: it reports its position only while it is open. */
export function followInBackground(): Promise<boolean> {
  return Promise.resolve(false);
}
