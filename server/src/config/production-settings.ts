import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const gatewayUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(url => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname), {
    error: 'expected an https:// URL, or an http:// URL on loopback',
  });

const secretSchema = z.string().min(32, 'expected at least 32 characters');

/** The settings that only the production entry reads. */
export const productionSettingsSchema = z.object({
  smsGatewayUrl: gatewayUrlSchema,
  pushGatewayUrl: gatewayUrlSchema,
  gatewaySecret: secretSchema,
  gatewayTimeoutSeconds: z.coerce.number().positive().max(30).default(10),
  metricsToken: secretSchema.optional(),
  host: z.string().optional(),
});
