import { describe, expect } from 'vitest';
import { createSeeker } from '../../../test/fixtures/users.ts';
import { registerPasskey, signInWithPasskey } from '../../../test/softwareAuthenticator.ts';
import { test } from '../../../test/test.ts';
import { startTestServer } from '../../../test/testServer.ts';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINT =
  '91:F7:CB:F9:D6:81:53:1B:C7:A5:8F:B8:33:CC:A1:4D:AB:ED:E5:09:C5:10:8D:8B:B1:EC:68:87:1A:C6:3D:85';
const ANDROID_ORIGIN = 'android:apk-key-hash:kffL-daBUxvHpY-4M8yhTavt5QnFEI2LsexohxrGPYU';

test.for([APPLE_PATH, ANDROID_PATH])('has no %s without its config', async (path, { server }) => {
  expect((await server.api.get(path)).status).toBe(404);
});

describe('with both apps in the config', () => {
  const configuredTest = test.extend({
    server: async ({ onTestFinished }, use) => {
      const server = await startTestServer({
        environment: {
          APPLE_APP_ID: 'ABCDE12345.com.example.meguri',
          ANDROID_PACKAGE_NAME: 'com.example.meguri',
          ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
        },
      });
      onTestFinished(server.close);
      await use(server);
    },
  });

  configuredTest('serves the Apple association file', async ({ server }) => {
    expect((await server.api.get(APPLE_PATH)).body).toEqual({
      webcredentials: { apps: ['ABCDE12345.com.example.meguri'] },
    });
  });

  configuredTest('serves the Android association file', async ({ server }) => {
    expect((await server.api.get(ANDROID_PATH)).body).toEqual([
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: {
          namespace: 'android_app',
          package_name: 'com.example.meguri',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  configuredTest("accepts an assertion from the Android app's origin", async ({ server }) => {
    const authenticator = await registerPasskey(server, await createSeeker(server));

    const response = await signInWithPasskey(server, authenticator, { origin: ANDROID_ORIGIN });

    expect(response.status).toBe(200);
  });
});
