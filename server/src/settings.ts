import { z } from "zod";

const required = z.string("is missing");

const NOT_DOMAINS = "must list e-mail domains, such as example.com,example.org";
const domains = z
  .string()
  .toLowerCase()
  .transform((list) => list.match(/[^\s,;]+/g) ?? [])
  .transform((names) => names.map((name) => name.replace(/^@/, "")))
  .refine(
    (names) =>
      names.length > 0 && names.every((name) => z.regexes.domain.test(name)),
    NOT_DOMAINS,
  );

const webAddress = z.url({
  protocol: /^https?$/,
  error: "must be an http(s):// address",
});

const environment = z.object({
  DATABASE_URL: required.pipe(
    z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// address"),
  ),
  PUBLIC_URL: required
    .pipe(webAddress)
    .transform((url) => url.replace(/\/+$/, "")),
  SECRET_KEY: required.min(32, "must have 32 characters or more"),
  SMTP_URL: required.pipe(
    z.url({ protocol: /^smtps?$/, error: "must be an smtp(s):// address" }),
  ),
  MAIL_FROM: required.includes("@", "must hold an e-mail address"),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumberUpTo(65_535).default(3000),
  STORAGE_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  TRUSTED_PROXIES: wholeNumberUpTo(10).default(0),
  FOUNDER_DOMAINS: domains.optional(),
  LOG_LEVEL: z
    .enum(
      ["info", "warn", "error", "silent"],
      "must be info, warn, error or silent",
    )
    .default("info"),
});
export type Settings = z.infer<typeof environment>;

const withStorage = environment.refine(
  ({ STORAGE_DIR, S3_BUCKET }) => STORAGE_DIR ?? S3_BUCKET,
  { path: ["STORAGE_DIR"], error: "or S3_BUCKET is missing", when: () => true },
);

function wholeNumberUpTo(max: number): z.ZodType<number> {
  const message = `must be a whole number from 0 to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(0, message)
    .max(max, message);
}

/** Throws an error that names every missing or bad setting. */
export function readSettings(
  variables: Record<string, string | undefined>,
): Settings {
  const filled = Object.entries(variables).filter(([, value]) => value !== "");
  const result = withStorage.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;

  const faults = result.error.issues.map(
    (issue) => `${issue.path.join(".")} ${issue.message}.`,
  );
  throw new Error(faults.join(" "));
}
