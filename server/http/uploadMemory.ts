import type { Readable } from 'node:stream';

/**
 * The buffers of one upload. V8 counts buffers towards its next full collection, which with many
 * sockets takes every core for a moment. A few photos would bring one on, so they are freed at once.
 */
export class UploadMemory {
  readonly #chunks: Buffer[] = [];

  /** Leaves the stream paused, for whoever reads it. Holds on to nothing past `maxBytes`. */
  constructor(stream: Readable, maxBytes: number) {
    let received = 0;
    stream.pause().on('data', (chunk: Buffer) => {
      if ((received += chunk.length) <= maxBytes) this.#chunks.push(chunk);
    });
  }

  /** Empties the chunks, and the file that was made of them. Nothing may be using them any more. */
  free(file: Uint8Array): void {
    for (const { buffer, byteLength } of [...this.#chunks.splice(0), file]) {
      // A small buffer is part of a larger one, which it shares with others.
      if (byteLength > 0 && byteLength === buffer.byteLength) (buffer as ArrayBuffer).transfer(0);
    }
  }
}
