import { decodeJwt, UnsecuredJWT } from "jose";
import { newEmail, ok } from "../../../core/test/people";
import { ACCESS_TOKEN, createTokens } from "../../src/accounts/tokens";
import { validRequest } from "./requests";

/** One token of each kind that the server gives out, and some that it must not believe. */
export async function tokensOfEveryKind(org) {
  const { server, founder } = org;
  const { access_token, refresh_token } = founder.signIn;
  const claims = decodeJwt(access_token);
  const linkToken = async (route) =>
    (await validRequest(org, route)).query.token;
  const signed = async (key, now) =>
    (await createTokens(key, () => now)).sign(ACCESS_TOKEN, claims);

  return {
    none: "",
    access: access_token,
    refresh: refresh_token,
    signup: (await ok(server.verify(newEmail()))).signup_token,
    fileLink: await linkToken("GET /media/:id/file"),
    reportLink: await linkToken("GET /reports/:id/file"),
    linkInReport: await linkToken("GET /reports/:id/media/:media_id"),
    expired: await signed(server.variables.SECRET_KEY, new Date(0)),
    ofAnotherServer: await signed("another server's key".repeat(2), new Date()),
    unsigned: new UnsecuredJWT(claims).encode(),
  };
}
