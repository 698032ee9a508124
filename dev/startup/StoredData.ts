/** What a phone keeps between two launches. */
export interface StoredData {
  storageItems: [string, string][];
  secureStorageItems: [string, string][];
  flightPathText: string;
}
