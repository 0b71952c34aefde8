import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, realpath, rm, symlink } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { lock } from "proper-lockfile";
import { OperatorError } from "../errors";

const SOCKET = "owner.sock";

async function isListening(address: string): Promise<boolean> {
  const socket = connect(address);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/**
 * Two processes on one embedded database silently lose rows. The owner listens on a socket in the
 * folder: the system answers for it while it is busy or paused, and stops the moment it is killed.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const real = await realpath(folder);
  const endTurn = await lock(real, {
    lockfilePath: join(real, "starting.lock"),
    stale: 5000,
    retries: { retries: 40, factor: 1, minTimeout: 250 },
  });
  // A socket's path may be only about 100 bytes long, so the folder is reached by a short link.
  const scratch = await mkdtemp(join(tmpdir(), "lock-"));
  try {
    await symlink(real, join(scratch, "data"), "junction");
    const address =
      process.platform === "win32"
        ? `\\\\.\\pipe\\${createHash("sha256").update(real).digest("hex")}`
        : join(scratch, "data", SOCKET);
    if (await isListening(address)) {
      throw new OperatorError(
        `The database in ${folder} is in use by another city-events process. Stop that one first, or go through its API.`,
      );
    }
    await rm(join(real, SOCKET), { force: true });
    const owner = createServer((socket) => socket.destroy())
      .listen(address)
      .unref();
    await once(owner, "listening");
    return async () => {
      await rm(join(real, SOCKET), { force: true });
      owner.close();
    };
  } finally {
    await rm(scratch, { recursive: true });
    await endTurn();
  }
}
