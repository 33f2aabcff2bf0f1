import { intakeSchema } from '../intake-schema';

const mllp = (host, fields) => ({ channel: 'mllp', host, port: 2575, ...fields });
const fhir = (url, fields) => ({ channel: 'fhir', url, ...fields });
const faultOf = (intake) => intakeSchema.safeParse(intake).error?.issues[0].message;

test.each([
  mllp('localhost'),
  mllp('127.0.0.1'),
  mllp('::1'),
  mllp('hl7.hospital.example', { tls: {} }),
  fhir('http://[::1]:8080/fhir'),
  fhir('https://fhir.hospital.example/r4/'),
])('accepts %j', (intake) => {
  expect(faultOf(intake)).toBeUndefined();
});

test.each([
  mllp('hl7.hospital.example'),
  mllp('192.0.2.1'),
  mllp('127.0.0.1.hospital.example'),
  fhir('http://fhir.hospital.example'),
  fhir('http://localhost@fhir.hospital.example'),
])('requires TLS of %j', (intake) => {
  expect(faultOf(intake)).toMatch('TLS is required beyond loopback');
});

test.each([
  fhir('not an address'),
  fhir('https://user:password@fhir.hospital.example'),
  fhir('http://localhost', { tls: {} }),
  mllp('localhost', { tls: { certFile: 'cert.pem' } }),
  { channel: 'fax' },
])('refuses %j', (intake) => {
  expect(faultOf(intake)).toBeDefined();
});
