import path from 'node:path';

export const MAX_BUNDLE_BYTES = 5_000_000;

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

export interface BundleSummary {
  hermesBytes: number;
  /** Absolute, as Metro's source map lists them. */
  sourcePaths: string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message for each rule that the bundle breaks. */
export function findViolations(
  { hermesBytes, sourcePaths }: BundleSummary,
  projectRoot: string,
): string[] {
  const violations = sourcePaths
    .map(sourcePath => path.relative(projectRoot, sourcePath))
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]),
    )
    .map(relativePath => `bundle contains development file ${relativePath}`);
  if (hermesBytes >= MAX_BUNDLE_BYTES) {
    violations.push(
      `Hermes bundle must be under ${MAX_BUNDLE_BYTES} bytes, got ${hermesBytes}`,
    );
  }
  return violations;
}
