// babel-plugin-inline-import replaces these imports with the file's text.
declare module '*.svg' {
  const text: string;
  export default text;
}
