// The build with the WebAssembly binary inlined, which needs no file or network access.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
