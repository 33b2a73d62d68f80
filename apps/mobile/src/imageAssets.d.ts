declare module '*.jpg' {
  /** Metro's id of the bundled image. */
  const assetId: number;
  export default assetId;
}
