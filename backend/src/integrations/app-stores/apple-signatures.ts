import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { decodeProtectedHeader, importX509, jwtVerify } from 'jose';
import { z } from 'zod';

/** Apple's root also stands behind certificates that any developer can get. Only the App Store's carry these. */
const SIGNER_MARK = '1.2.840.113635.100.6.11.1';
const ISSUER_MARK = '1.2.840.113635.100.6.2.1';

const certificateSchema = z.base64().transform((der) => new X509Certificate(der));

/** The third is the sender's idea of the root, which counts for nothing. */
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()]);

/** The content of a JWS, if the App Store signed it with certificates that were valid at the time. */
export async function readSigned(jws: string, root: X509Certificate): Promise<unknown> {
  try {
    const [signer, issuer] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const { payload } = await jwtVerify(jws, await importX509(signer.toString(), 'ES256'), { algorithms: ['ES256'] });
    const date = z.number().pipe(z.coerce.date()).parse(payload.signedDate);
    const isTrusted =
      signer.getExtension(SIGNER_MARK) &&
      issuer.getExtension(ISSUER_MARK) &&
      issuer.getExtension(BasicConstraintsExtension)?.ca &&
      (await signer.verify({ publicKey: issuer.publicKey, date })) &&
      (await issuer.verify({ publicKey: root.publicKey, date }));
    return isTrusted ? payload : undefined;
  } catch {
    return undefined;
  }
}
