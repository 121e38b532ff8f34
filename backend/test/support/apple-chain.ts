/** A certificate chain shaped like the App Store's, under a root of the tests' own. */
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

async function certify({ name, curve, mark, isAuthority, notAfter = new Date('2049-01-01') }: any, issuer?: any) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: curve }, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [new BasicConstraintsExtension(isAuthority), ...(mark ? [new Extension(mark, false, ASN1_NULL)] : [])],
  });
  return { certificate, key: keys.privateKey };
}

/** `flaws.signer` and `flaws.issuer` change those certificates. */
export async function createChain(flaws: any = {}) {
  const authority = { curve: 'P-384', isAuthority: true };
  const root = await certify({ ...authority, name: 'Test root' });
  const issuer = await certify(
    { ...authority, name: 'Issuer', mark: '1.2.840.113635.100.6.2.1', ...flaws.issuer },
    root,
  );
  const signer = await certify(
    { name: 'Signer', curve: 'P-256', isAuthority: false, mark: '1.2.840.113635.100.6.11.1', ...flaws.signer },
    issuer,
  );
  const x5c = [signer, issuer, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root: root.certificate,
    x5c,
    sign: (content: object, header = {}) =>
      new SignJWT({ signedDate: Date.now(), ...content })
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(signer.key),
  };
}
