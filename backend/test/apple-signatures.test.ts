import { expect, test } from 'vitest';
import { readSigned } from '../src/integrations/app-stores/apple-signatures';
import { createChain } from './support/apple-chain';

const CONTENT = { productId: 'pro' };
const EXPIRED = { notAfter: new Date('2021-01-01') };

test.each([
  ['a signer without the App Store’s mark', { signer: { mark: undefined } }],
  ['an issuer without Apple’s mark', { issuer: { mark: undefined } }],
  ['an issuer that is no authority', { issuer: { isAuthority: false } }],
  ['an expired signer', { signer: EXPIRED }],
  ['an expired issuer', { issuer: EXPIRED }],
])('%s is refused, though the root is the right one', async (_, flaws) => {
  const chain = await createChain(flaws);
  expect(await readSigned(await chain.sign(CONTENT), chain.root)).toBeUndefined();
});

test('what was signed before the certificate expired stays good', async () => {
  const chain = await createChain({ signer: EXPIRED });
  const signed = await chain.sign({ ...CONTENT, signedDate: Date.parse('2020-06-01') });
  expect(await readSigned(signed, chain.root)).toMatchObject(CONTENT);
});

test('every link from the content to the root must hold', async () => {
  const [real, other] = [await createChain(), await createChain()];
  const [header, content, signature] = (await real.sign(CONTENT)).split('.');
  const otherContent = (await real.sign({ productId: 'other' })).split('.')[1];
  expect(await readSigned(`${header}.${content}.${signature}`, real.root)).toMatchObject(CONTENT);

  for (const broken of [
    `${header}.${otherContent}.${signature}`,
    `${header}.${content}.`,
    await other.sign(CONTENT),
    await other.sign(CONTENT, { x5c: real.x5c }),
    await other.sign(CONTENT, { x5c: [other.x5c[0], real.x5c[1], real.x5c[2]] }),
    await other.sign(CONTENT, { x5c: [other.x5c[0], other.x5c[1], real.x5c[2]] }),
  ]) {
    expect(await readSigned(broken, real.root)).toBeUndefined();
  }
});
