import { router } from "expo-router";
import { useEffect } from "react";

/** Joining happens during sign-in, so by the time this shows there is nothing left to do. */
export function JoinLink(): null {
  useEffect(() => router.dismissTo("/"), []);
  return null;
}
