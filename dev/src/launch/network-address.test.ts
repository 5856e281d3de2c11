import { expect, test } from "vitest";
import { localNetworkAddress } from "./network-address";

const at = (...addresses) => addresses.map((address) => ({ address }));

test.each(["192.168.1.20", "10.0.4.7", "172.20.10.2"])(
  "%s is taken as the local network",
  (address) => {
    const interfaces = { lo: at("127.0.0.1"), en0: at("fe80::1", address) };

    expect(localNetworkAddress(interfaces)).toBe(address);
  },
);

test.each(["docker0", "br-5f2a", "utun3", "vEthernet (WSL)"])(
  "the virtual interface %s is passed over",
  (name) => {
    const interfaces = { [name]: at("172.17.0.1"), wlan0: at("192.168.1.20") };

    expect(localNetworkAddress(interfaces)).toBe("192.168.1.20");
  },
);

test.each([
  ["loopback", "127.0.0.1"],
  ["self-assigned", "169.254.3.9"],
  ["public", "203.0.113.5"],
])("a %s address alone gets a message that says what to set", (_, address) => {
  expect(() => localNetworkAddress({ eth0: at(address) })).toThrow(
    "set PHONE_HOST",
  );
});
