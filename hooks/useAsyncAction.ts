import { useRef, useState } from "react";

type AsyncAction = {
  /** Runs `task`, unless a task is already running. Never rejects. */
  runTask: (task: () => Promise<unknown>) => Promise<void>;
  isRunning: boolean;
  /** Whether the last task rejected. */
  hasFailed: boolean;
};

export const useAsyncAction = (): AsyncAction => {
  // A ref, because a second tap can arrive before the state update renders.
  const isLocked = useRef(false);
  const [status, setStatus] = useState<"idle" | "running" | "failed">("idle");

  const runTask: AsyncAction["runTask"] = async (task) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setStatus("running");
    try {
      await task();
      setStatus("idle");
    } catch {
      setStatus("failed");
    } finally {
      isLocked.current = false;
    }
  };

  return {
    runTask,
    isRunning: status === "running",
    hasFailed: status === "failed",
  };
};
