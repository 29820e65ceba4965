import type { Request } from "express";
import multer, { MulterError } from "multer";
import sharp from "sharp";
import { MAX_PICTURE_PIXELS } from "@/server/limits";
import { idSchema, type Id } from "@/shared/primitives";
import { MAX_PICTURE_BYTES, type PictureType } from "@/shared/protocol";
import { ApiError } from "./errors";
import { parse, runParser } from "./input";

const SIGNATURES: [PictureType, string][] = [
  ["image/png", "89504e470d0a1a0a"],
  ["image/jpeg", "ffd8ff"],
];

/** Room for the key and the headings around the picture. */
const MAX_FORM_BYTES = MAX_PICTURE_BYTES + 2000;

const form = multer({
  limits: { fileSize: MAX_PICTURE_BYTES, files: 1, fields: 1, fieldSize: 100, fieldNameSize: 20 },
}).single("file");

/** The first bytes say which it claims to be, so no other format's decoder is run. Decoding it proves the claim. */
async function typeOfPicture(bytes: Buffer): Promise<PictureType> {
  const [type] = SIGNATURES.find(([, start]) => bytes.toString("hex", 0, 8).startsWith(start)) ?? [];
  if (!type) throw new ApiError("notAPicture");
  try {
    await sharp(bytes, { limitInputPixels: MAX_PICTURE_PIXELS, failOn: "error" }).raw().toBuffer();
  } catch {
    throw new ApiError("notAPicture", `The picture is damaged, or has more than ${MAX_PICTURE_PIXELS} pixels.`);
  }
  return type;
}

export async function readPicture(request: Request): Promise<{ key: Id; type: PictureType; bytes: Buffer }> {
  const malformed = new ApiError("malformed", "Send a multipart form with the fields key and file.");
  await runParser(form, request, MAX_FORM_BYTES).catch((error: unknown) => {
    const tooLarge = error instanceof ApiError || (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE");
    throw tooLarge ? new ApiError("tooLarge", `A picture may hold at most ${MAX_PICTURE_BYTES} bytes.`) : malformed;
  });
  if (!request.file) throw malformed;
  const bytes = request.file.buffer;
  return { key: parse(idSchema, request.body.key, "key"), type: await typeOfPicture(bytes), bytes };
}
