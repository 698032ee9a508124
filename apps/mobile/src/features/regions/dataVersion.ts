/** A data version is `<date>-<hash>`, or the hash alone if the extract had no date. */
export function getDataDate(dataVersion: string): string | undefined {
  return /^\d{4}-\d{2}-\d{2}/.exec(dataVersion)?.[0];
}

/** False if either version has no date. */
export function isOlderVersion(dataVersion: string, otherVersion: string): boolean {
  const date = getDataDate(dataVersion);
  const otherDate = getDataDate(otherVersion);
  return date !== undefined && otherDate !== undefined && date < otherDate;
}
