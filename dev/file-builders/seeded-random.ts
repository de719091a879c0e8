import { createCipheriv, createHash } from 'node:crypto';

export interface SeededRandom {
  /** Returns incompressible bytes. */
  generateBytes(length: number): Buffer;
  /** Returns an integer from `min` to `max`, both included. */
  generateInteger(min: number, max: number): number;
  pickElement<Element>(elements: readonly Element[]): Element;
}

/** A reproducible generator over an AES-CTR key stream. */
export function createSeededRandom(seed: number | string): SeededRandom {
  const cipher = createCipheriv(
    'aes-256-ctr',
    createHash('sha256').update(String(seed)).digest(),
    Buffer.alloc(16),
  );
  const generateBytes = (length: number): Buffer => cipher.update(Buffer.alloc(length));
  let pool: Buffer = Buffer.alloc(0);
  let poolOffset = 0;

  function generateInteger(min: number, max: number): number {
    if (poolOffset === pool.length) [pool, poolOffset] = [generateBytes(4096), 0];
    poolOffset += 4;
    return min + (pool.readUInt32LE(poolOffset - 4) % (max - min + 1));
  }

  return {
    generateBytes,
    generateInteger,
    pickElement: <Element>(elements: readonly Element[]) =>
      elements[generateInteger(0, elements.length - 1)] as Element,
  };
}
