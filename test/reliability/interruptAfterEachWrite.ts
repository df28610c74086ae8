import type { TestDevice } from '@/test/support/testDevice';

interface Interruption {
  prepare(): Promise<TestDevice>;
  operate(device: TestDevice): unknown;
  /** Runs after the relaunch. `writeCount` is the number of the operation's writes that took effect. */
  verify(device: TestDevice, writeCount: number): unknown;
}

/** Kills the operation after 0, 1, 2, ... writes until it finishes, and returns its number of writes. */
export async function interruptAfterEachWrite({ prepare, operate, verify }: Interruption): Promise<number> {
  for (let writeCount = 0; ; writeCount += 1) {
    const device = await prepare();
    device.process.writeBudget = writeCount;
    void operate(device);
    await device.flushTasks();
    const hasFinished = device.process.isAlive;
    await device.launch();
    await verify(device, writeCount);
    await device.kill();
    if (hasFinished) return writeCount;
  }
}
