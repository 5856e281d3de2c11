import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { IconButton } from "./icon-button";
import { LinkRow, type LinkRowProps } from "./link-row";
import { Sheet } from "./sheet";

type Props = { label: string; items: LinkRowProps[]; onHolder?: boolean };

/** Three dots that open a sheet of further actions. */
export function Menu({ label, items, onHolder }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        onHolder={onHolder}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View>
            {items.map((item) => (
              <LinkRow
                key={item.label}
                {...item}
                onPress={() => {
                  setOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
