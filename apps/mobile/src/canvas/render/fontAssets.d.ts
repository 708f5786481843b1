declare module '*.ttf' {
  /** The bundler's reference to the file, in a form that Skia's `loadData` accepts. */
  const source: number;
  export default source;
}
