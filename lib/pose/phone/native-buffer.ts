import { NitroModules } from 'react-native-nitro-modules';

/** Nitro records each JavaScript-owned buffer that a model is given, for good. Its own it does not. */
export function allocateNative(byteLength: number): ArrayBuffer {
  'worklet';
  const buffer = NitroModules.createNativeArrayBuffer(byteLength);
  // It comes uninitialised.
  new Uint8Array(buffer).fill(0);
  return buffer;
}
