import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Apple's library requires these marker extensions. */
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

type Certificate = { subject: string; der: Buffer; privateKey: CryptoKey };
export type CertificateChain = { root: Certificate; intermediate: Certificate; leaf: Certificate };

async function issueCertificate(
  subject: string,
  issuer: Certificate | null,
  extensions: Extension[],
): Promise<Certificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { subject, der: Buffer.from(certificate.rawData), privateKey };
}

/** A new chain with the structure of the one that signs App Store payloads. */
export async function createCertificateChain(): Promise<CertificateChain> {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Fake Root', null, [authorityExtension]);
  const intermediate = await issueCertificate('CN=Fake Intermediate', root, [
    authorityExtension,
    new Extension(INTERMEDIATE_EXTENSION_OID, false, ASN1_NULL),
  ]);
  const leaf = await issueCertificate('CN=Fake App Store', intermediate, [
    new Extension(LEAF_EXTENSION_OID, false, ASN1_NULL),
  ]);
  return { root, intermediate, leaf };
}
