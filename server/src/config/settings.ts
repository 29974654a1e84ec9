import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { emailSchema } from '@releve/core';
import ipaddr from 'ipaddr.js';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { OperatorError } from '../operatorError';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  smtp?: { url: string; from: string };
  publicUrl?: string;
  operatorName?: string;
  operatorEmail?: string;
  iosAppId?: string;
  androidApp?: { id: string; fingerprints: string[] };
  reviewerEmails: string[];
  tls?: { cert: Buffer; key: Buffer };
  trustedProxies?: string[];
  logLevel: (typeof LOG_LEVELS)[number];
}

const isEmail = (text: string | undefined) => emailSchema.safeParse(text).success;

const senderIn = (mailFrom = '') => addressparser(mailFrom, { flatten: true }).at(0);

const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

const isProxyAddress = (entry: string) =>
  PRIVATE_NETWORKS.includes(entry) ||
  (/[.:]/.test(entry) && !entry.endsWith('/0') && (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)));

const list = z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean));

const urlWith = (scheme: RegExp, example: string) =>
  z.string().refine((text) => scheme.test(text) && URL.canParse(text), `must look like ${example}`);

const fileContent = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue(`must name a readable file, which ${path} is not`);
    return undefined;
  }
});

/** keytool prints a fingerprint in capitals with colons, as Android wants it; apksigner does neither. */
const fingerprints = list
  .transform((entries) => entries.map((entry) => entry.toUpperCase().replace(/\w\w(?=\w)/g, '$&:')))
  .refine(
    (entries) => entries.length > 0 && entries.every((entry) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(entry)),
    'must be SHA-256 fingerprints separated by commas',
  );

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be a number from 0 to 65535')
    .transform(Number)
    .default(3000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: urlWith(
    /^smtps?:\/\/[^/]/,
    'smtps://user:password@host:465, with the password percent-encoded',
  ).optional(),
  MAIL_FROM: z
    .string()
    .refine((text) => isEmail(senderIn(text)?.address), 'must look like "Relève <releve@example.org>"')
    .optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.string().refine(isEmail, 'must be an e-mail address').optional(),
  PUBLIC_URL: urlWith(/^https?:\/\/[^/?#@]+\/?$/, 'https://releve.example.org, with no path')
    .transform((text) => new URL(text).origin)
    .optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/,
      'must be a team ID and a bundle identifier, like ABCDE12345.org.example.releve',
    )
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must look like org.example.releve')
    .optional(),
  ANDROID_CERT_SHA256: fingerprints.optional(),
  REVIEWER_EMAILS: list
    .refine((emails) => emails.every(isEmail), 'must be e-mail addresses separated by commas')
    .default([]),
  TLS_CERT: fileContent.optional(),
  TLS_KEY: fileContent.optional(),
  TRUST_PROXY: list
    // Trusting every hop would let callers choose their own IP address, and escape the sign-in limits.
    .transform((entries) => (entries.join() === 'true' ? PRIVATE_NETWORKS : entries))
    .transform((entries) => (entries.join() === 'false' ? [] : entries))
    .refine(
      (entries) => entries.every(isProxyAddress),
      "must be true, or the proxies' IP addresses or ranges separated by commas",
    )
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});
type Environment = z.infer<typeof environmentSchema>;

const COMPANIONS: [setting: keyof Environment, needs: keyof Environment, because: string][] = [
  ['SMTP_URL', 'MAIL_FROM', 'mail must have a sender'],
  ['MAIL_FROM', 'SMTP_URL', 'no mail would be sent'],
  ['PUBLIC_URL', 'SMTP_URL', 'nobody could receive a sign-in code'],
  ['ANDROID_APP_ID', 'ANDROID_CERT_SHA256', 'Android checks both'],
  ['ANDROID_CERT_SHA256', 'ANDROID_APP_ID', 'Android checks both'],
  ['TLS_CERT', 'TLS_KEY', 'HTTPS takes both'],
  ['TLS_KEY', 'TLS_CERT', 'HTTPS takes both'],
];

function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  }
  for (const [setting, needs, because] of COMPANIONS) {
    if (data[setting] && !data[needs]) throw new OperatorError(`${setting} needs ${needs}: ${because}.`);
  }
  return data;
}

function usableTls(cert: Buffer, key: Buffer) {
  try {
    createSecureContext({ cert, key });
    return { cert, key };
  } catch (cause) {
    throw new OperatorError('TLS_CERT and TLS_KEY must be a PEM certificate and its own key.', { cause });
  }
}

/** Reads the settings from environment variables. A blank one counts as unset. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const env = parseEnvironment(variables);
  const sender = senderIn(env.MAIL_FROM);
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtp: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    publicUrl: env.PUBLIC_URL,
    operatorName: env.OPERATOR_NAME ?? (sender?.name === '' ? undefined : sender?.name),
    operatorEmail: env.OPERATOR_EMAIL ?? sender?.address,
    iosAppId: env.IOS_APP_ID,
    androidApp:
      env.ANDROID_APP_ID && env.ANDROID_CERT_SHA256
        ? { id: env.ANDROID_APP_ID, fingerprints: env.ANDROID_CERT_SHA256 }
        : undefined,
    reviewerEmails: env.REVIEWER_EMAILS.map((email) => emailSchema.parse(email)),
    tls: env.TLS_CERT && env.TLS_KEY && usableTls(env.TLS_CERT, env.TLS_KEY),
    trustedProxies: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  };
}
