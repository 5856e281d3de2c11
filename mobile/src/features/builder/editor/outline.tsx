import type { FieldDef } from "@fieldwork/core/form/field";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { EmptyState } from "../../../ui/empty-state";
import { IconButton } from "../../../ui/icon-button";
import { List } from "../../../ui/list";
import { searchOver } from "../../../ui/search";
import { NoMatches, SearchBox } from "../../../ui/search-box";
import { labelOf } from "../edit/describe";
import type { Editor } from "../edit/editor";
import { FieldRow } from "../field-row";
import { FieldTools } from "./field-tools";
import { openField } from "./open-field";

const MAX_FIELDS_WITHOUT_SEARCH = 25;

type Props = {
  editor: Editor;
  fields: FieldDef[];
  problems: Map<string, string>;
  header: ReactNode;
  onAddAt: (place: number) => void;
};

/** The draft's fields in order. One of them at a time shows its tools. */
export function Outline({
  editor,
  fields,
  problems,
  header,
  onAddAt,
}: Props): ReactNode {
  const list = useRef<FlashListRef<FieldDef>>(null);
  const [typed, setTyped] = useState("");
  const [selectedKey, setSelectedKey] = useState<string>();
  const search = useMemo(
    () => searchOver(fields, ({ label, key }) => `${label} ${key}`),
    [fields],
  );
  const shown = search(typed);

  // The tools stay under the thumb while their field is moved step by step.
  const selectedIndex = shown.findIndex(({ key }) => key === selectedKey);
  useEffect(() => {
    if (selectedIndex >= 0)
      void list.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
      });
  }, [selectedIndex]);

  // A field that is added at the end would otherwise be out of sight.
  const before = useRef(fields);
  useEffect(() => {
    const wasAppended =
      fields.length > before.current.length &&
      fields.at(-1) !== before.current.at(-1);
    if (wasAppended) list.current?.scrollToEnd({ animated: false });
    before.current = fields;
  }, [fields]);

  function row(field: FieldDef): ReactNode {
    const isSelected = field.key === selectedKey;
    return (
      <FieldRow
        field={field}
        fields={fields}
        problem={problems.get(field.key)}
        onPress={() => openField(editor, field.key)}
        beside={
          <IconButton
            icon={isSelected ? "chevron-up" : "dots-vertical"}
            label={`Tools for ${labelOf(field)}`}
            onPress={() => setSelectedKey(isSelected ? undefined : field.key)}
          />
        }
        below={
          isSelected && (
            <FieldTools
              editor={editor}
              field={field}
              fields={fields}
              onAddAt={onAddAt}
            />
          )
        }
      />
    );
  }

  const isSearching = typed !== "";
  return (
    <>
      {(isSearching || fields.length > MAX_FIELDS_WITHOUT_SEARCH) && (
        <SearchBox
          pinned
          label="Search fields"
          value={typed}
          onChange={setTyped}
        />
      )}
      <List
        ref={list}
        items={shown}
        keyOf={({ key }) => key}
        render={row}
        header={!isSearching && header}
        empty={isSearching ? <NoMatches /> : <NoFields />}
      />
    </>
  );
}

function NoFields(): ReactNode {
  return (
    <EmptyState
      icon="format-list-checks"
      title="No fields yet"
      message="Add a Pass / Fail check, or any other field. Under Add field you can also paste a whole list."
    />
  );
}
