// A stand-in for Nitro 0.37.1's buffers, written from its C++.
const nativeBuffers = new WeakSet();

/** Nitro keeps a record of any other buffer that it is handed, for as long as the app runs. */
export const isNativeBuffer = (buffer) => nativeBuffers.has(buffer);

export const nitro = {
  NitroModules: {
    createNativeArrayBuffer(size) {
      // The real memory is not cleared either.
      const { buffer } = new Uint8Array(size).fill(0xa5);
      nativeBuffers.add(buffer);
      return buffer;
    },
  },
};
