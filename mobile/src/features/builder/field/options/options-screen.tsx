import { counted } from "@fieldwork/core/wording";
import { useMemo, useState, type ReactNode } from "react";
import { List } from "../../../../ui/list";
import { Screen } from "../../../../ui/screen";
import { searchOver } from "../../../../ui/search";
import { NoMatches, SearchBox } from "../../../../ui/search-box";
import { useAfterPause } from "../../../../ui/use-after-pause";
import { columnsOf } from "../../edit/choice-filter";
import { labelOf } from "../../edit/describe";
import { WithField, type FieldScreenProps } from "../with-field";
import { OptionRow } from "./option-row";
import { OptionSheet } from "./option-sheet";

export function OptionsScreen(): ReactNode {
  return <WithField screen={AllOptions} />;
}

function AllOptions({ settings }: FieldScreenProps): ReactNode {
  const [typed, setTyped] = useState("");
  const [openValue, setOpenValue] = useState<string>();
  // Thousands of labels are not prepared for searching again at each keystroke of a rename.
  const options = useAfterPause(settings.field.options);
  const search = useMemo(() => searchOver(options ?? [], labelOf), [options]);
  const found = useMemo(() => search(typed), [search, typed]);
  const columns = columnsOf(settings.field, settings.fields);

  return (
    <Screen
      title={labelOf(settings.field)}
      subtitle={counted(options?.length ?? 0, "option")}
      scroll={false}
    >
      <SearchBox
        pinned
        label="Search options"
        value={typed}
        onChange={setTyped}
      />
      <List
        items={found}
        keyOf={({ value }) => value}
        render={(option) => (
          <OptionRow
            option={option}
            columns={columns}
            onPress={() => setOpenValue(option.value)}
          />
        )}
        empty={<NoMatches />}
      />
      {openValue !== undefined && (
        <OptionSheet
          {...settings}
          value={openValue}
          onClose={() => setOpenValue(undefined)}
        />
      )}
    </Screen>
  );
}
