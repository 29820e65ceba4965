import express, { type Request, type RequestHandler, type Response } from "express";
import type { z } from "zod";
import { MAX_BODY_BYTES, MAX_BODY_DEPTH } from "@/server/limits";
import { ApiError, tooLarge } from "./errors";

export function parse<Value>(schema: z.ZodType<Value>, input: unknown, name = "request"): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError("malformed", `${path.join(".") || name}: ${message}`);
}

/**
 * Runs a body parser from inside a route, so that nothing is read for a caller who is then turned away. The parsers
 * report a body that is too large only once all of it has arrived, so its size is also watched here.
 */
export function runParser(parser: RequestHandler, request: Request, limit: number): Promise<void> {
  return new Promise((resolve, reject) => {
    if (Number(request.get("Content-Length")) > limit) return reject(tooLarge(limit));
    parser(request, request.res as Response, (error?: unknown) => (error ? reject(error) : resolve()));
    let received = 0;
    request.on("data", function count(chunk: Buffer) {
      if ((received += chunk.length) <= limit) return;
      request.off("data", count);
      reject(tooLarge(limit));
    });
  });
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== "object" || value === null) return false;
  if (levels === 0) return true;
  if (Array.isArray(value)) return value.some((inner) => isDeeperThan(levels - 1, inner));
  for (const key in value) if (isDeeperThan(levels - 1, value[key as keyof object])) return true;
  return false;
}

export async function readJson<Value>(
  request: Request,
  schema: z.ZodType<Value>,
  limit = MAX_BODY_BYTES,
): Promise<Value> {
  if (!request.is("json")) throw new ApiError("malformed", "Send a body of the type application/json.");
  await runParser(express.json({ limit }), request, limit).catch((error: unknown) => {
    throw error instanceof SyntaxError ? new ApiError("malformed", "The body is not a JSON object.") : error;
  });
  if (isDeeperThan(MAX_BODY_DEPTH, request.body))
    throw new ApiError("malformed", `The body may be nested at most ${MAX_BODY_DEPTH} deep.`);
  return parse(schema, request.body, "JSON body");
}
