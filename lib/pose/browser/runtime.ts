import { relaxedSimd } from 'wasm-feature-detect';

const RUNTIME_FOLDER = 'litert/';

/** LiteRT's builds for the CPU, fastest first. Each is over 9 MB, and a browser needs one. */
const FILE_NAMES = {
  threaded: 'litert_wasm_threaded_internal',
  simd: 'litert_wasm_internal',
  compat: 'litert_wasm_compat_internal',
};

export type RuntimeName = keyof typeof FILE_NAMES;

export const runtimeFiles = (name: RuntimeName) => ({
  script: `${RUNTIME_FOLDER}${FILE_NAMES[name]}.js`,
  wasm: `${RUNTIME_FOLDER}${FILE_NAMES[name]}.wasm`,
});

/** Of the site's files, a browser needs all but the other builds. */
export const isNeededWith = (name: RuntimeName, file: string) =>
  !file.startsWith(RUNTIME_FOLDER) || Object.values(runtimeFiles(name)).includes(file);

/** Only a cross-origin isolated page can use threads. */
export async function fastestRuntime(isIsolated: boolean): Promise<RuntimeName> {
  if (!(await relaxedSimd())) return 'compat';
  return isIsolated ? 'threaded' : 'simd';
}
