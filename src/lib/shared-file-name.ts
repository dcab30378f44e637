/** 60 characters of up to 4 bytes each could exceed the 255 bytes that a file name may have. */
const MAX_PART_LENGTH = 40;

/** Joins the letters and digits of `parts` with hyphens, so that no text can form a path. */
export function formatSharedFileName(parts: string[], extension: string): string {
  const words = parts.flatMap(
    (part) => part.slice(0, MAX_PART_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}
