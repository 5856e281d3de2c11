import type { ReactNode } from "react";
import { useDevice } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";

const EXPLANATIONS = {
  camera:
    "Fieldwork is not allowed to use the camera. Allow it in Settings to take photos and videos.",
  microphone:
    "Fieldwork is not allowed to use the microphone. Allow it in Settings to record sound.",
  location:
    "Fieldwork is not allowed to use your location. Allow it in Settings, or enter the place yourself.",
};

export function DeniedBanner({
  denied,
}: {
  denied: keyof typeof EXPLANATIONS;
}): ReactNode {
  const { otherApps } = useDevice();
  return (
    <Banner tone="caution" message={EXPLANATIONS[denied]}>
      <Button
        kind="secondary"
        label="Open Settings"
        onPress={() => void otherApps.openSettings()}
      />
    </Banner>
  );
}
