import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useId, type ComponentProps, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { DraftForm } from "./draft-form";
import {
  openDraft,
  openTemplate,
  type Obstacle,
  type OpenForm,
} from "./sitting/opening";

const EXPLANATIONS: Record<Obstacle, ComponentProps<typeof EmptyState>> = {
  not_operator: {
    icon: "account-lock-outline",
    title: "Only operators fill in forms",
    message: "Ask an admin to give you the operator role.",
  },
  archived: {
    icon: "archive-outline",
    title: "This form is no longer available",
    message: "It has been archived. Home lists the forms that are in use.",
  },
  offline: {
    icon: "cloud-off-outline",
    title: "This form is not on this phone yet",
    message: "Connect once to fetch it. After that it works offline.",
  },
  not_found: {
    icon: "file-question-outline",
    title: "This form could not be fetched",
    message:
      "The server is out of reach, or the form is not published in your organization.",
  },
  draft_closed: {
    icon: "file-check-outline",
    title: "This draft is closed",
    message: "It has been submitted or discarded.",
  },
};

/** Home-screen shortcuts link here too. */
export function StartFormScreen(): ReactNode {
  const session = useSession();
  const { templateId, task, site } = useLocalSearchParams<{
    templateId: string;
    task?: string;
    site?: string;
  }>();
  const link = {
    templateId,
    taskId: task || undefined,
    siteId: site || undefined,
  };
  return (
    <Opening
      key={`${templateId} ${task}`}
      open={() => openTemplate(session, link)}
    />
  );
}

export function DraftScreen(): ReactNode {
  const session = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Opening key={id} open={() => openDraft(session, id)} />;
}

function Opening({
  open,
}: {
  open: () => Promise<OpenForm | Obstacle>;
}): ReactNode {
  const { network } = useSession().device;
  // It watches no table: whatever sync brings later, a form that is open stays as it is.
  const opening = useQuery({
    queryKey: ["opening", useId()],
    queryFn: open,
    staleTime: "static",
    gcTime: 0,
  });
  const { data, refetch } = opening;
  const mayArrive = data === "offline" || data === "not_found";

  useEffect(() => {
    if (mayArrive) return network.onChange(() => void refetch());
  }, [mayArrive, network, refetch]);

  if (typeof data === "object") return <DraftForm form={data} />;
  return (
    <Screen title="Form">
      <Loaded query={{ data, refetch, error: opening.error }}>
        {(obstacle) => (
          <EmptyState {...EXPLANATIONS[obstacle]}>
            {mayArrive ? (
              <Button
                label="Try again"
                busy={opening.isFetching}
                onPress={() => void refetch()}
              />
            ) : (
              <Button
                label="Go to Home"
                onPress={() => router.dismissTo("/")}
              />
            )}
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
