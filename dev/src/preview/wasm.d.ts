declare module "*.wasm" {
  /** On the web, Metro gives an asset's address. */
  const url: string;
  export default url;
}
