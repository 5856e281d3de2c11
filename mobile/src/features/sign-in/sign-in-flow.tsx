import type { Newcomer } from "@fieldwork/core/api/accounts";
import { useEffect, useState, type ReactNode } from "react";
import { useDevice } from "../../runtime-context";
import { Placement } from "../../ui/screen";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";
import { NewcomerStep } from "./newcomer-step";
import { UninvitedStep } from "./uninvited-step";

const STANDS_ALONE = { hasBack: false, aboveTabBar: false };

type Step =
  | { name: "email" }
  | { name: "code" }
  | { name: "uninvited" }
  | { name: "newcomer"; newcomer: Newcomer };

function stepFor(newcomer: Newcomer): Step {
  return newcomer.may_found || newcomer.invitations.length > 0
    ? { name: "newcomer", newcomer }
    : { name: "uninvited" };
}

/** `reason` says why the last member was signed out, if it was not their choice. */
export function SignInFlow({ reason }: { reason?: string }): ReactNode {
  const { onBackPress } = useDevice();
  const [email, setEmail] = useState("");
  const [step, setStep] = useState<Step>({ name: "email" });
  const startOver = (): void => setStep({ name: "email" });

  useEffect(() => {
    if (step.name === "email") return;
    return onBackPress(() => setStep({ name: "email" }));
  }, [step.name, onBackPress]);

  return (
    <Placement value={STANDS_ALONE}>
      {step.name === "email" && (
        <EmailStep
          email={email}
          reason={reason}
          onChange={setEmail}
          onSent={() => setStep({ name: "code" })}
        />
      )}
      {step.name === "code" && (
        <CodeStep
          email={email}
          onNewcomer={(newcomer) => setStep(stepFor(newcomer))}
          onStartOver={startOver}
        />
      )}
      {step.name === "uninvited" && (
        <UninvitedStep email={email} onStartOver={startOver} />
      )}
      {step.name === "newcomer" && (
        <NewcomerStep newcomer={step.newcomer} onStartOver={startOver} />
      )}
    </Placement>
  );
}
