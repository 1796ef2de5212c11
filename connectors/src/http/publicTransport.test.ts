import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { expect, onTestFinished, test, vi } from "vitest";

import { createPublicTransport, isAllowedUrl, isPublicAddress } from "./publicTransport";

test.each([
  "0.0.0.0",
  "127.0.0.1",
  "10.0.0.5",
  "172.16.0.5",
  "192.168.1.5",
  "169.254.1.5",
  "100.64.0.5",
  "::1",
  "::a00:5",
  "::ffff:10.0.0.5",
  "64:ff9b::a00:5",
  "2002:a00:5::",
  "fd00::5",
  "fe80::5",
])("%s is not a public address", (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(["93.184.215.14", "2a01:4f8::1"])("%s is a public address", (address) => {
  expect(isPublicAddress(address)).toBe(true);
});

test.each([
  ["https://shop.example", true],
  ["http://shop.example", false],
  ["https://10.0.0.5", false],
  ["https://167772165", false],
  ["https://[fd00::5]", false],
])("isAllowedUrl(%s) is %s", (url, expected) => {
  expect(isAllowedUrl(new URL(url))).toBe(expected);
});

test.each(["https://shop.example", "https://127.0.0.1", "http://shop.example"])(
  "opens no socket to a loopback server for %s",
  async (origin) => {
    const handleConnection = vi.fn((socket) => socket.destroy());
    const server = createServer(handleConnection).listen(0, "127.0.0.1");
    await once(server, "listening");
    onTestFinished(() => void server.close());
    const transport = createPublicTransport(async () => [{ address: "127.0.0.1", family: 4 }]);
    const url = new URL(`${origin}:${(server.address() as AddressInfo).port}`);

    await expect(transport({ method: "GET", url, headers: {} })).rejects.toMatchObject({
      code: "provider-address-refused",
    });
    expect(handleConnection).not.toHaveBeenCalled();
  },
);
