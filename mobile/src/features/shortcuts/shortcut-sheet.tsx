import { appLink } from "@fieldwork/core/api/links";
import { useState, type ReactNode } from "react";
import type { Shortcut } from "../../device/launchers";
import { useDevice } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { useAction } from "../../ui/use-action";
import { MAX_QUICK_ACTIONS, type Added } from "./add-shortcut";

type Props = { shortcut: Shortcut; added: Added; onClose: () => void };

/** For a phone that cannot pin: says what was done instead, and offers the link. */
export function ShortcutSheet({ shortcut, added, onClose }: Props): ReactNode {
  const { otherApps } = useDevice();
  const [copied, setCopied] = useState(false);
  const copy = useAction(async () => {
    await otherApps.copyText(appLink(shortcut.path));
    setCopied(true);
  });

  return (
    <Sheet
      title="Add to home screen"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {added.how === "quick_action" ? (
        <QuickActionWords shortcut={shortcut} displaced={added.displaced} />
      ) : (
        <Banner
          tone="caution"
          message="This phone's home screen does not take shortcuts. You can copy a link that opens the form."
        />
      )}
      <Button
        kind="secondary"
        icon={copied ? "check" : "content-copy"}
        label={copied ? "Link copied" : "Copy link"}
        onPress={copy.run}
      />
      <Banner tone="stop" message={copy.error} />
    </Sheet>
  );
}

function QuickActionWords({
  shortcut,
  displaced,
}: {
  shortcut: Shortcut;
  displaced: Shortcut | undefined;
}): ReactNode {
  return (
    <>
      <Banner
        tone="go"
        message={`Touch and hold the Fieldwork icon to open “${shortcut.label}”.`}
      >
        {displaced && (
          <Text variant="detail" tone="go">
            {`That menu holds ${MAX_QUICK_ACTIONS} forms, so “${displaced.label}” has left it.`}
          </Text>
        )}
      </Banner>
      <Text>
        iOS does not let apps add icons to the home screen. To make one
        yourself, copy this form’s link. In the Shortcuts app, paste it into an
        Open URLs action, then choose Add to Home Screen.
      </Text>
    </>
  );
}
