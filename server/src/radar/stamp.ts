/** The UTC time in a file's name: 20250315T1300Z, 20250315130002, 2025-03-15_13-00 or 15-03-2025-13-00. */
export function timeInName(name: string): number | undefined {
  const dayFirst =
    /(?<!\d)(?<day>\d\d)-(?<month>\d\d)-(?<year>\d{4})-(?<hour>\d\d)-(?<minute>\d\d)/;
  const yearFirst =
    /(?<!\d)(?<year>(?:19|20)\d\d)-?(?<month>\d\d)-?(?<day>\d\d)[T_ -]?(?<hour>\d\d)[:.-]?(?<minute>\d\d)/i;
  const digits = (dayFirst.exec(name) ?? yearFirst.exec(name))?.groups;
  if (!digits) return undefined;
  return (
    Date.parse(`${digits.year}-${digits.month}-${digits.day}T${digits.hour}:${digits.minute}Z`) ||
    undefined
  );
}
