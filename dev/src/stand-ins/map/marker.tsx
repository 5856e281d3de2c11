import type { Pin } from "@fieldwork/mobile/src/device/place";
import { LIGHT } from "@fieldwork/mobile/src/ui/tokens";
import type { ReactNode } from "react";
import type { Pixel } from "./viewport";

type Props = { pin: Pin; at: Pixel; onPress: () => void };

export function Marker({ pin, at, onPress }: Props): ReactNode {
  const isCluster = (pin.count ?? 1) > 1;
  return (
    <g
      role="button"
      aria-label={pin.label}
      transform={`translate(${at.x} ${at.y})`}
      cursor="pointer"
      onPointerDown={(event) => event.stopPropagation()}
      onClick={onPress}
    >
      {isCluster ? (
        <>
          <circle r={19} fill={LIGHT.action} stroke="white" strokeWidth={3} />
          <text y={4} fill="white">
            {pin.count}
          </text>
        </>
      ) : (
        <>
          <path
            d="M0 0 C-4 -10 -12 -15 -12 -24 a12 12 0 0 1 24 0 C12 -15 4 -10 0 0"
            fill={LIGHT.stop.band}
            stroke="white"
            strokeWidth={1.5}
          />
          <circle cy={-24} r={4.5} fill="white" />
        </>
      )}
    </g>
  );
}
