import { QueryClientProvider } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SessionContext } from "../../account/session-context";
import { accountAtom } from "../../runtime";
import { useRuntime } from "../../runtime-context";
import { useAppFonts } from "../../ui/fonts";
import { useColors } from "../../ui/theme";
import { OpenOnTap } from "../shortcuts/open-on-tap";
import { SignInFlow } from "../sign-in/sign-in-flow";
import { TroubleScreen } from "./trouble-screen";

/**
 * Sign-in covers the routes instead of replacing them. So a link that arrives
 * while nobody is signed in keeps its place, and shows as soon as someone is.
 */
export function RootLayout(): ReactNode {
  const runtime = useRuntime();
  const account = useAtomValue(accountAtom);
  const colors = useColors();
  const fontsReady = useAppFonts();

  // A start that failed while the phone was locked works once the app is in front.
  useEffect(() => {
    void runtime.start();
    return runtime.device.lifecycle.onChange(() => void runtime.start());
  }, [runtime]);
  useHomeAfterSignOut(account.status === "signed_in");

  if (!fontsReady) return null;
  return (
    <KeyboardProvider>
      <StatusBar style="light" />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.holder },
        }}
        screenLayout={({ children }) => <ForMembers>{children}</ForMembers>}
      />
      <OpenOnTap />
      {account.status === "signed_out" && (
        <View style={StyleSheet.absoluteFill}>
          <SignInFlow reason={account.reason} />
        </View>
      )}
      {account.status === "unavailable" && (
        <View style={StyleSheet.absoluteFill}>
          <TroubleScreen
            title="Fieldwork could not start"
            cause={account.reason}
            onRetry={runtime.start}
          />
        </View>
      )}
    </KeyboardProvider>
  );
}

function ForMembers({ children }: { children: ReactNode }): ReactNode {
  const account = useAtomValue(accountAtom);
  if (account.status !== "signed_in") return null;

  const { session } = account;
  return (
    <SessionContext key={session.member.id} value={session}>
      <QueryClientProvider client={session.queries.client}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

/** The next member starts at Home, not where the last one left off. */
function useHomeAfterSignOut(signedIn: boolean): void {
  const wasSignedIn = useRef(signedIn);
  useEffect(() => {
    if (wasSignedIn.current && !signedIn) router.dismissTo("/");
    wasSignedIn.current = signedIn;
  }, [signedIn]);
}
