import { codeRequest } from "@fieldwork/core/api/accounts";
import { nothing } from "@fieldwork/core/api/common";
import type { z } from "zod";
import { send, Unreachable } from "../../api/http";
import type { Device } from "../../device/device";

export async function postSignedOut<Answer>(
  device: Device,
  path: string,
  json: object,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  try {
    return await send(device, { method: "POST", path, json }, schema);
  } catch (error) {
    throw error instanceof Unreachable
      ? new Error("Sign-in unavailable, try again")
      : error;
  }
}

export async function askForCode(device: Device, email: string): Promise<void> {
  await postSignedOut(
    device,
    "/auth/code",
    codeRequest.parse({ email }),
    nothing,
  );
}
