import { see, tap, type } from "../app";
import { server } from "../server";

export async function enterCodeFor(email) {
  await type("E-mail address", email);
  await tap("Send code");
  await see("Check your e-mail");
  await type("Code", server.lastCode(email));
  await tap("Sign in");
}
