import path from "node:path";
import express, { type RequestHandler } from "express";
import helmet from "helmet";

/** The export names scripts and assets after their content. */
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

// Documents and pictures are made on the device and reach the page as blob: and data: addresses.
// react-native-web writes styles inline.
const directives = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  fontSrc: ["'self'", "data:"],
  connectSrc: ["'self'", "data:", "blob:"],
  workerSrc: ["'self'", "blob:"],
  frameSrc: ["'none'"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves the web export, and its one page for every path of the app. */
export function serveWebApp(folder: string): RequestHandler {
  const files = express.static(folder, {
    redirect: false,
    setHeaders: (response, file) =>
      response.setHeader(
        "Cache-Control",
        FINGERPRINTED.test(file) ? "public, max-age=31536000, immutable" : "no-cache",
      ),
  });
  const page: RequestHandler = (request, response, next) => {
    // A missing script must fail as one, not arrive as HTML.
    if (path.extname(request.path)) return next();
    request.url = "/index.html";
    files(request, response, next);
  };
  return express.Router().use(helmet({ contentSecurityPolicy: { useDefaults: false, directives } }), files, page);
}
