type Interfaces = Record<string, { address: string }[] | undefined>;

/** Containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vmnet|vmware|tun|utun|tap|wg|tailscale|zt)/i;
const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** This computer's address on its local network. A public one is never chosen unasked. */
export function localNetworkAddress(interfaces: Interfaces): string {
  const found = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ address }) => PRIVATE_ADDRESS.test(address));
  if (found) return found.address;

  throw new Error(
    "No local network was found: join the phone's Wi-Fi, or set PHONE_HOST to this computer's IPv4 address.",
  );
}
