declare module '*.wav' {
  /** Metro's ID of the bundled asset. */
  const assetId: number;
  export default assetId;
}
