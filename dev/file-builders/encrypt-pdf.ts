import { createCipheriv, createHash } from 'node:crypto';
import { PDFDict, PDFDocument, PDFHexString, PDFRawStream } from 'pdf-lib';
import { createSeededRandom } from './seeded-random';

/** Protects a PDF from `buildPdf` with AES-256, using revision 5 of the standard security handler. */
export async function encryptPdf(bytes: Uint8Array, password: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  const { context } = pdf;
  const { generateBytes } = createSeededRandom(password);
  const fileKey = generateBytes(32);
  const createHexString = (data: Buffer): PDFHexString => PDFHexString.of(data.toString('hex'));
  const hashPassword = (salt: Buffer): Buffer =>
    createHash('sha256').update(password).update(salt).digest();

  function encryptBytes(data: Uint8Array): Buffer {
    const initializationVector = generateBytes(16);
    const cipher = createCipheriv('aes-256-cbc', fileKey, initializationVector);
    return Buffer.concat([initializationVector, cipher.update(data), cipher.final()]);
  }

  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream)
      context.assign(reference, PDFRawStream.of(object.dict, encryptBytes(object.contents)));
    if (!(object instanceof PDFDict)) continue;
    for (const [key, value] of object.entries())
      if (value instanceof PDFHexString)
        object.set(key, createHexString(encryptBytes(value.asBytes())));
  }

  const [validationSalt, keySalt] = [generateBytes(8), generateBytes(8)];
  const keyCipher = createCipheriv('aes-256-cbc', hashPassword(keySalt), Buffer.alloc(16));
  const encryption = context.obj({
    Filter: 'Standard',
    V: 5,
    R: 5,
    P: -4,
    Length: 256,
    CF: { StdCF: { CFM: 'AESV3', Length: 32 } },
    StmF: 'StdCF',
    StrF: 'StdCF',
    U: createHexString(Buffer.concat([hashPassword(validationSalt), validationSalt, keySalt])),
    UE: createHexString(keyCipher.setAutoPadding(false).update(fileKey)),
    // No owner password matches these values.
    O: createHexString(generateBytes(48)),
    OE: createHexString(generateBytes(32)),
    Perms: createHexString(generateBytes(16)),
  });
  context.trailerInfo.Encrypt = context.register(encryption);
  return pdf.save({ useObjectStreams: false });
}
