// The PDF libraries are large: screens reach this folder through `import()`, when a file is asked for.
export { reportPdf } from "./reportPdf";
export { slipPdf } from "./slipPdf";
