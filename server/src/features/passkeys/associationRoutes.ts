import { createRoute, z } from '@hono/zod-openapi';
import type { Config } from '../../config.ts';
import { PUBLIC_ACCESS } from '../../http/access.ts';
import { describeJsonResponse } from '../../http/contract.ts';
import { ApiError } from '../../http/errors.ts';
import type { HttpApp } from '../../http/httpApp.ts';

const AppleAssociationSchema = z.object({
  webcredentials: z.object({ apps: z.array(z.string()) }),
});

const AssetLinkSchema = z.object({
  relation: z.array(z.string()),
  target: z.object({
    namespace: z.string(),
    package_name: z.string(),
    sha256_cert_fingerprints: z.array(z.string()),
  }),
});

/** Serves the files by which iOS and Android verify that the app may use this domain's passkeys. */
export function registerAssociationRoutes(app: HttpApp, config: Config): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/.well-known/apple-app-site-association',
      summary: "Get the iOS app's association file",
      ...PUBLIC_ACCESS,
      responses: describeJsonResponse(AppleAssociationSchema),
    }),
    (context) => {
      if (!config.APPLE_APP_ID) throw new ApiError('not_found', 'APPLE_APP_ID is not set');
      return context.json({ webcredentials: { apps: [config.APPLE_APP_ID] } }, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/.well-known/assetlinks.json',
      summary: "Get the Android app's association file",
      ...PUBLIC_ACCESS,
      responses: describeJsonResponse(z.array(AssetLinkSchema)),
    }),
    (context) => {
      if (!config.ANDROID_PACKAGE_NAME) {
        throw new ApiError('not_found', 'ANDROID_PACKAGE_NAME is not set');
      }
      const assetLink = {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: config.ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      };
      return context.json([assetLink], 200);
    },
  );
}
