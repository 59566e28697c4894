import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { createModelRunner, type ModelRunner } from '@/lib/pose/litert-runner';
import { buildModels, type LandmarkModel } from './build-models';

const WASM_FOLDER = path.join(__dirname, '../../node_modules/@litertjs/core/wasm');

/** LiteRT.js expects a web worker, whose `importScripts` defines the wasm loader. */
function importScripts(file: string): void {
  const source = `${readFileSync(file, 'utf8')}; return ModuleFactory;`;
  const define = compileFunction(source, ['require', '__dirname', '__filename']);
  const factory = define(createRequire(file), path.dirname(file), file);
  // Its start-up chatter would mix with a command's own output; failures still throw.
  const quiet = { print() {}, printErr() {} };
  Object.assign(globalThis, { ModuleFactory: () => factory(quiet) });
}

async function startLiteRt(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  // It warns with a stack trace that Node has no GPU, and has no option not to look for one.
  const { warn } = console;
  console.warn = () => {};
  await loadLiteRt(WASM_FOLDER).finally(() => (console.warn = warn));
}

/** The app's own models and runtime, in Node, on one thread. */
export async function loadNodeRunner(size?: LandmarkModel): Promise<ModelRunner> {
  await (getGlobalLiteRtPromise() ?? startLiteRt());
  const models = buildModels(size);
  return createModelRunner((name) => new Uint8Array(models[name]), 1);
}
