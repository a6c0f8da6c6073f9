import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkExposure, readSettings } from '../src/settings.js';

const TLS = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };
const PUBLIC_URL = 'https://admissions.example.com';

const expose = (env, sample = false) => checkExposure(readSettings(env), { sample });
const naming = (setting) => ({ message: new RegExp(`^${setting}: [^\\n]+$`) });

test('a wrong setting is refused by its name, and its value is not repeated', () => {
  const wrong = {
    HOST: ['127.0.0.1:4000', 'http://localhost'],
    PORT: ['eighty', '-1', '65536', '80.5'],
    DATABASE_URL: ['mysql://u:secret@localhost/db', 'postgres://u:secret@localhost', 'postgres://u:1#secret@localhost/db', 'secret'],
    PUBLIC_URL: ['admissions.example.com', 'https://example.com/admissions', 'https://u:secret@example.com', 'https://example.com?a=1'],
    TRUSTED_PROXY: ['true', '1', '0.0.0.0/0', '10.0.0.1, proxy'],
    SMTP_URL: ['mail.example.com', 'https://u:secret@mail.example.com'],
    MAIL_FROM: ['nobody', 'a@example.com\nBcc: b@example.com'],
    ASSISTANT_URL: ['http://model.example.com', 'model'],
    SAMPLE_PASSWORD: ['secret'.repeat(13)],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values) {
      assert.throws(
        () => readSettings({ [name]: value }),
        ({ message }) => message.startsWith(`${name}: `) && !message.includes('secret'),
        value
      );
    }
  }
});

test('half of a pair names the other half', () => {
  assert.throws(() => readSettings({ TLS_CERT_FILE: 'cert.pem' }), naming('TLS_KEY_FILE'));
  assert.throws(() => readSettings({ ASSISTANT_MODEL: 'small' }), naming('ASSISTANT_URL'));
});

test('blank settings are unset, and stray spaces and slashes make no difference', () => {
  assert.deepEqual(readSettings({ PORT: '', DATABASE_URL: ' ' }), readSettings({}));
  assert.deepEqual(readSettings({ PORT: ' 8080 ', PUBLIC_URL: `${PUBLIC_URL}/ ` }), readSettings({ PORT: '8080', PUBLIC_URL }));
});

test('mail to another machine insists on TLS', () => {
  assert.match(readSettings({ SMTP_URL: 'smtp://mail.example.com:587' }).smtpUrl, /requireTLS=true/);
  assert.doesNotMatch(readSettings({ SMTP_URL: 'smtp://127.0.0.1:25' }).smtpUrl, /requireTLS/);
});

test('off loopback the server needs a certificate or a proxy, and an https address', () => {
  for (const HOST of ['127.0.0.1', '127.8.8.8', '::1', 'localhost']) expose({ HOST });
  for (const HOST of ['0.0.0.0', '::', '192.0.2.1', 'localhost.example.com']) {
    assert.throws(() => expose({ HOST, PUBLIC_URL }), /^Error: HOST: .*TLS_CERT_FILE.*TRUSTED_PROXY/);
    for (const secured of [TLS, { TRUSTED_PROXY: '10.0.0.0/24, ::1' }]) {
      expose({ HOST, PUBLIC_URL, ...secured });
      assert.throws(() => expose({ HOST, ...secured }), naming('PUBLIC_URL'));
      assert.throws(() => expose({ HOST, PUBLIC_URL: 'http://admissions.example.com', ...secured }), naming('PUBLIC_URL'));
    }
  }
});

test('the sample is served only on loopback with no proxy', () => {
  expose({}, true);
  assert.throws(() => expose({ HOST: '0.0.0.0', PUBLIC_URL, ...TLS }, true), naming('HOST'));
  assert.throws(() => expose({ TRUSTED_PROXY: '127.0.0.1', PUBLIC_URL }, true), naming('TRUSTED_PROXY'));
});
