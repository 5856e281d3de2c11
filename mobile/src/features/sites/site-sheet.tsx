import { siteRequest, type Site } from "@fieldwork/core/api/sites";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { TextField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";
import { useAction } from "../../ui/use-action";
import { PointField } from "./point-field";
import { saveSite } from "./save-site";
import { pointOf, pointText, typedPoint } from "./typed-point";

const siteInput = siteRequest.extend({ coordinates: typedPoint });

/** Without a site, it adds one. */
type Props = { site?: Site; onClose: () => void };

export function SiteSheet({ site, onClose }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  const [initial] = useState({
    name: site?.name ?? "",
    coordinates: site ? pointText(pointOf(site.lat, site.lng)) : "",
  });
  const [input, setInput] = useState(initial);

  const saving = useAction(async () => {
    const { name, coordinates } = siteInput.parse(input);
    await saveSite(session, site?.id, { name, ...coordinates });
    toast({ message: "Site saved." });
    onClose();
  });

  return (
    <Sheet
      title={site ? "Edit site" : "New site"}
      onClose={onClose}
      unsaved={input !== initial}
      footer={
        <>
          <Banner tone="stop" message={saving.error} />
          <Button label="Save site" busy={saving.busy} onPress={saving.run} />
        </>
      }
    >
      <TextField
        label="Name"
        error={saving.fieldErrors.name}
        value={input.name}
        onChangeText={(name) => setInput({ ...input, name })}
        autoCapitalize="words"
      />
      <PointField
        typed={input.coordinates}
        error={saving.fieldErrors.coordinates}
        onChange={(coordinates) => setInput({ ...input, coordinates })}
      />
    </Sheet>
  );
}
