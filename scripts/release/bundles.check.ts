import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import { z } from "zod";

import { exportBundles } from "./expoCli";

const PLATFORMS = ["ios", "android"] as const;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
// hermes-compiler has no executable for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch.startsWith("arm"));

const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

const outputDirectory = exportBundles({ bytecode: HAS_HERMES_COMPILER });
const { fileMetadata } = metadataSchema.parse(readJson(path.join(outputDirectory, "metadata.json")));

for (const platform of PLATFORMS) {
  void describe(`${platform} production bundle`, () => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
    const sourcePaths = sources.map(source => source.replaceAll("\\", "/"));

    void it("is Hermes bytecode", { skip: !HAS_HERMES_COMPILER }, context => {
      const bundle = readFileSync(bundlePath);

      assert.equal(bundle.readBigUInt64LE(), HERMES_MAGIC_NUMBER);
      context.diagnostic(`${platform} bundle size: ${bundle.length} bytes`);
    });

    void it("contains the production entry point", () => {
      assert.ok(sourcePaths.includes("/index.tsx"));
    });

    void it("contains no module from dev/", () => {
      const devSourcePaths = sourcePaths.filter(sourcePath => sourcePath.startsWith("/dev/"));

      assert.deepEqual(devSourcePaths, []);
    });
  });
}
