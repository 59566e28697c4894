const STALL_SEC = 20;

/** A signal that aborts once 20 seconds pass with no call of `restart`. */
export function createStallTimer() {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = () => clearTimeout(timer);

  function restart() {
    stop();
    const stalled = () => controller.abort(new Error(`Nothing arrived for ${STALL_SEC} seconds.`));
    timer = setTimeout(stalled, 1000 * STALL_SEC);
  }

  restart();
  return { signal: controller.signal, restart, stop };
}

/** Reads a successful response whole, and reports the size of each piece as it arrives. */
export async function readBody(response: Response, onBytes: (bytes: number) => void) {
  if (!response.ok) throw new Error(`${response.url} answered with ${response.status}.`);
  const reader = response.body!.getReader();
  const pieces: BlobPart[] = [];
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    pieces.push(piece.value);
    onBytes(piece.value.byteLength);
  }
  return new Blob(pieces);
}
