import { execa } from "execa";
import getPort from "get-port";

import { LOOPBACK_HOST } from "../endpoints";

export async function requireJava(): Promise<void> {
  const { failed } = await execa("java", ["-version"], { reject: false });
  if (failed)
    throw new Error("Java was not found on PATH. The Firestore emulator needs Java 17 or later.");
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if ((await getPort({ port, host: LOOPBACK_HOST })) !== port) {
      throw new Error(
        `Port ${port} is in use. Stop its process, or choose other ports with --port (dev) or BIELORA_TEST_PORT (tests).`,
      );
    }
  }
}
