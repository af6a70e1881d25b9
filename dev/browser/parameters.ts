import { z } from "zod/v3";
import { BILLING_MODES } from "../fakes/FakeBillingService";
import { FIXTURE_NAMES } from "../fixtures/fixtures";

const parametersSchema = z.object({
  fixture: z.enum(FIXTURE_NAMES).optional(),
  seed: z.coerce.number().int().positive().default(1),
  permission: z.enum(["granted", "denied"]).default("granted"),
  billing: z.enum(BILLING_MODES).default("success"),
  textScale: z.coerce.number().positive().default(1),
  fault: z.enum(["open", "write", "share", "slowShare"]).optional(),
});

export type PreviewParameters = z.infer<typeof parametersSchema>;

/** Removes `fixture` from the address, so that a reload keeps the data as a relaunch does. */
export const consumeParameters = (): PreviewParameters => {
  const url = new URL(location.href);
  const parameters = parametersSchema.parse(
    Object.fromEntries(url.searchParams),
  );
  url.searchParams.delete("fixture");
  history.replaceState(null, "", url);
  return parameters;
};
