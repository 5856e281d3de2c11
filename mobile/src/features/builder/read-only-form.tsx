import type { FieldDef } from "@fieldwork/core/form/field";
import { router, useLocalSearchParams, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "../../ui/icon-button";
import { List } from "../../ui/list";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { FormPreview } from "../fill/form-preview";
import { FieldRow } from "./field-row";

type Props = {
  name: string;
  subtitle: string;
  note: string;
  fields: FieldDef[];
  footer: ReactNode;
};

/** A form's outline. Its Preview is the same route pushed again, so that Back returns here. */
export function ReadOnlyForm({
  name,
  subtitle,
  note,
  fields,
  footer,
}: Props): ReactNode {
  const path = usePathname();
  const { preview } = useLocalSearchParams<{ preview?: string }>();
  if (preview) return <FormPreview name={name} fields={fields} />;

  return (
    <Screen
      title={name}
      subtitle={subtitle}
      actions={
        <IconButton
          onHolder
          icon="eye-outline"
          label="Preview"
          onPress={() => router.push(`${path}?preview=1`)}
        />
      }
      footer={footer}
      scroll={false}
    >
      <List
        items={fields}
        keyOf={({ key }) => key}
        render={(field) => <FieldRow field={field} fields={fields} />}
        header={
          <Text variant="detail" muted>
            {note}
          </Text>
        }
      />
    </Screen>
  );
}
