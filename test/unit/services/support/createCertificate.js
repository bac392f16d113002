import { generate } from 'selfsigned';

const DNS_NAME_TYPE = 2;

/** Generates a self-signed certificate for `hostName`, as the PEM options of a TLS server. */
export async function createCertificate(hostName) {
  const pems = await generate([{ name: 'commonName', value: hostName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: DNS_NAME_TYPE, value: hostName }] }],
  });
  return { key: pems.private, cert: pems.cert };
}
