import type { GpsAnswer } from "@fieldwork/core/form/answer";
import { readCoordinates } from "@fieldwork/core/form/typed-coordinates";
import { MAX_TEXT_CHARACTERS } from "@fieldwork/core/limits";
import { useState, type ReactNode } from "react";
import { Button } from "../../../ui/button";
import { Sheet } from "../../../ui/sheet";
import { Text } from "../../../ui/text";
import { TextField } from "../../../ui/text-field";

type Props = { onSave: (position: GpsAnswer) => void; onClose: () => void };

export function ManualPositionSheet({ onSave, onClose }: Props): ReactNode {
  const [address, setAddress] = useState("");
  const [coordinates, setCoordinates] = useState("");
  const [error, setError] = useState<string>();
  const anythingTyped = (address + coordinates).trim() !== "";

  function save(): void {
    const position: GpsAnswer = { source: "manual" };
    if (address.trim()) position.address = address.trim();
    if (!coordinates.trim()) return onSave(position);

    const read = readCoordinates(coordinates);
    if (read.ok) onSave({ ...position, lat: read.lat, lng: read.lng });
    else setError(read.message);
  }

  return (
    <Sheet
      title="Enter the place"
      unsaved={anythingTyped}
      onClose={onClose}
      footer={
        <Button
          label="Use this place"
          disabled={!anythingTyped}
          onPress={save}
        />
      }
    >
      <Text muted>
        Give an address, coordinates or both. The record is marked as entered
        manually.
      </Text>
      <TextField
        label="Address"
        value={address}
        onChangeText={setAddress}
        maxLength={MAX_TEXT_CHARACTERS}
      />
      <TextField
        label="Coordinates"
        hint="Latitude, then longitude"
        placeholder="-33.4489, -70.6693"
        // Android lacks this keypad and shows its full keyboard, which has every sign too.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={coordinates}
        error={error}
        onChangeText={(text) => {
          setCoordinates(text);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
