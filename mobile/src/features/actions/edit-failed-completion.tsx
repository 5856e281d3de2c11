import { router } from "expo-router";
import type { ReactNode } from "react";
import { getCompletion } from "../../store/completions";
import { useStored } from "../../store/use-stored";
import { Button } from "../../ui/button";
import { Text } from "../../ui/text";

type Props = { id: string; onLeave: () => void };

/** The Outbox's way on from a completion that the server refused. */
export function EditFailedCompletion({ id, onLeave }: Props): ReactNode {
  const { data: failed } = useStored(
    ["completions"],
    ["completion", id],
    (sql) => getCompletion(sql, id),
  );
  if (!failed) return null;

  return (
    <>
      <Text>
        Your note and photos are safe on this phone. You can check them and send
        them again.
      </Text>
      <Button
        label="Edit and send again"
        onPress={() => {
          onLeave();
          router.navigate(`/actions/${failed.actionId}/complete`);
        }}
      />
    </>
  );
}
