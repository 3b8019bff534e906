// Metro turns these imports into asset ids for expo-asset.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
declare module '*.wasm' {
  const asset: number;
  export default asset;
}
