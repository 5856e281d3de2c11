import { MAX_MEDIA_ITEMS } from "@fieldwork/core/limits";
import type { ReactNode } from "react";
import { FieldFrame } from "../../../ui/field-frame";
import { Panel } from "../../../ui/panel";
import { Toggle } from "../../../ui/toggle";
import { FormulaField } from "./logic/formula-field";
import { NumberSetting, RangeSetting } from "./number-setting";
import type { SettingsProps } from "./settings-props";

/** The everyday rules of the field's type. */
export function TypeSettings(props: SettingsProps): ReactNode {
  const { field, fields, set } = props;
  switch (field.type) {
    case "number":
      return (
        <>
          <Panel>
            <FieldFrame label="Limits" hint="A number outside them is refused.">
              <RangeSetting
                labels={["Minimum", "Maximum"]}
                range={field}
                onChange={set}
              />
            </FieldFrame>
            <Toggle
              label="Whole numbers only"
              value={field.integer ?? false}
              onChange={(integer) => set({ integer })}
            />
          </Panel>
          <AcceptableRange {...props} />
        </>
      );
    case "calculated":
      return (
        <>
          <Panel>
            <FormulaField
              label="Formula"
              hint="Such as ${length} * ${width}. Without a title, the result is saved but not shown."
              use="formula"
              field={field}
              fields={fields}
              value={field.formula}
              onChange={(written) => set({ formula: written?.formula })}
            />
          </Panel>
          <AcceptableRange {...props} />
        </>
      );
    case "text":
      return (
        <Panel>
          <NumberSetting
            whole
            label="Maximum length"
            hint="In characters."
            value={field.max_len}
            onChange={(max_len) => set({ max_len })}
          />
        </Panel>
      );
    case "multichoice":
      return (
        <MostItems
          {...props}
          label="Most that can be chosen"
          hint="Leave it empty for any number."
        />
      );
    case "photo":
    case "video":
    case "audio":
      return (
        <MostItems
          {...props}
          label="Most that can be added"
          hint={`Leave it empty for ${MAX_MEDIA_ITEMS}.`}
        />
      );
    case "section":
      return <RepeatSettings {...props} />;
    default:
      return null;
  }
}

function MostItems({
  field,
  set,
  label,
  hint,
}: SettingsProps & { label: string; hint: string }): ReactNode {
  return (
    <Panel>
      <NumberSetting
        whole
        label={label}
        hint={hint}
        value={field.max_items}
        onChange={(max_items) => set({ max_items })}
      />
    </Panel>
  );
}

function AcceptableRange({ field, set }: SettingsProps): ReactNode {
  return (
    <Panel>
      <FieldFrame
        label="Acceptable range"
        hint="A reading outside it is saved, and becomes a finding."
      >
        <RangeSetting
          labels={["Lowest", "Highest"]}
          range={field.acceptable}
          onChange={(range) =>
            set({
              acceptable:
                (range.min ?? range.max) === undefined ? undefined : range,
            })
          }
        />
      </FieldFrame>
    </Panel>
  );
}

function RepeatSettings({ field: { repeat }, set }: SettingsProps): ReactNode {
  return (
    <Panel>
      <Toggle
        label="Repeat this section"
        hint="Its fields are answered once for each extinguisher, defect or attendee."
        value={repeat !== undefined}
        onChange={(repeats) =>
          set({ repeat: repeats ? { min: 1 } : undefined })
        }
      />
      {repeat?.count && (
        <NumberSetting
          whole
          label="Most entries"
          hint="The formula under Advanced sets how many there are."
          value={repeat.max}
          onChange={(max) => set({ repeat: { ...repeat, max } })}
        />
      )}
      {repeat && !repeat.count && (
        <RangeSetting
          whole
          labels={["Fewest entries", "Most entries"]}
          range={repeat}
          onChange={(range) => set({ repeat: { ...repeat, ...range } })}
        />
      )}
    </Panel>
  );
}

export function FindingSettings({
  field: { on_finding },
  set,
}: SettingsProps): ReactNode {
  return (
    <Panel>
      <Toggle
        label="Require a note on a finding"
        value={on_finding?.note ?? false}
        onChange={(note) => set({ on_finding: { ...on_finding, note } })}
      />
      <Toggle
        label="Require a photo on a finding"
        value={on_finding?.photo ?? false}
        onChange={(photo) => set({ on_finding: { ...on_finding, photo } })}
      />
    </Panel>
  );
}
