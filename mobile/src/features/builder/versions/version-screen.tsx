import { templateVersion } from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useRemote } from "../../../api/use-remote";
import { useDevice } from "../../../runtime-context";
import { Button } from "../../../ui/button";
import { Loaded } from "../../../ui/loaded";
import { Screen } from "../../../ui/screen";
import { useFormat } from "../../../ui/use-format";
import type { Editor } from "../edit/editor";
import { WithEditor } from "../editor/with-editor";
import { ReadOnlyForm } from "../read-only-form";

export function VersionScreen(): ReactNode {
  return <WithEditor>{(editor) => <Version editor={editor} />}</WithEditor>;
}

function Version({ editor }: { editor: Editor }): ReactNode {
  const { id, versionId } = useLocalSearchParams<{
    id: string;
    versionId: string;
  }>();
  const { dialogs } = useDevice();
  const format = useFormat();
  const reading = useRemote(
    [],
    `/template-versions/${versionId}`,
    templateVersion,
  );

  async function copyToDraft(fields: FieldDef[]): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: "Replace the draft's fields?",
      message:
        "Changes that were never published are lost. Phones get nothing new until you publish.",
      confirmLabel: "Replace",
      destructive: true,
    });
    if (!confirmed) return;
    editor.change({ fields });
    router.dismissTo(`/templates/${id}`);
  }

  if (!reading.data) {
    return (
      <Screen title="Version">
        <Loaded query={reading}>{() => null}</Loaded>
      </Screen>
    );
  }
  const { version, published_at, fields } = reading.data;
  return (
    <ReadOnlyForm
      name={`Version ${version}`}
      subtitle={editor.state().draft.name}
      note={`Published ${format.moment(published_at)}. A version never changes.`}
      fields={fields}
      footer={
        <Button
          kind="secondary"
          label="Copy to the draft"
          onPress={() => void copyToDraft(fields)}
        />
      }
    />
  );
}
