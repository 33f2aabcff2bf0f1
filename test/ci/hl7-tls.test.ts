import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { startFhirHospital } from '../../dev/hospital/fhir-hospital';
import { startMllpHospital } from '../../dev/hospital/mllp-hospital';
import { linkedTo, phoneOf, scratchFolder, untilDelivery } from '../server/support';
import { waitUntil } from '../support/wait-until';

function selfSigned(name) {
  const folder = scratchFolder();
  const [certFile, keyFile] = [`${folder}/cert.pem`, `${folder}/key.pem`];
  const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${name} -addext subjectAltName=IP:127.0.0.1`;
  execFileSync('openssl', [...request.split(' '), '-out', certFile, '-keyout', keyFile], {
    stdio: 'pipe',
  });
  return { files: { certFile, keyFile }, cert: readFileSync(certFile), key: readFileSync(keyFile) };
}

describe.each([
  ['MLLP', startMllpHospital],
  ['FHIR', startFhirHospital],
])('%s over mutual TLS', (_, startHospital) => {
  async function announce({ trusted }) {
    const [{ files, cert, key }, ours] = [selfSigned('hospital'), selfSigned('balise')];
    const { hospital, server } = await linkedTo(
      startHospital({ tls: { cert, key, ca: ours.cert, requestCert: true } }),
      { intake: { tls: { ...ours.files, caFile: trusted ? files.certFile : undefined } } }
    );
    const phone = phoneOf(server);
    await phone.send();
    return { hospital, server, phone };
  }

  test('delivers when each side knows the other', async () => {
    const { hospital, phone } = await announce({ trusted: true });
    await untilDelivery(phone, 'delivered');
    expect(hospital.received).toHaveLength(1);
  });

  test('sends nothing to a hospital whose certificate is unknown', async () => {
    const { hospital, server } = await announce({ trusted: false });
    await waitUntil(() => expect(server.logLines.join('')).toMatch('SELF_SIGNED_CERT'));
    expect(hospital.received).toEqual([]);
  });
});
