import type { ReactNode } from "react";
import { getTemplate } from "../../store/templates";
import { useStored } from "../../store/use-stored";
import { Banner } from "../../ui/banner";
import { Text } from "../../ui/text";

/** A shortcut opens its form at once, and only then does sync hear that it was archived. */
export function ArchivedNotice({
  templateId,
}: {
  templateId: string;
}): ReactNode {
  const archived = useStored(
    ["templates"],
    ["archived", templateId],
    async (sql) => (await getTemplate(sql, templateId))?.state === "archived",
  );
  if (!archived.data) return null;
  return (
    <Banner tone="caution" message="This form is no longer available">
      <Text>
        It has been archived. You can still submit what you have begun.
      </Text>
    </Banner>
  );
}
