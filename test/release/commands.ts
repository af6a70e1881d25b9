import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

/** NODE_ENV is "test" inside Jest, which would change what the Expo CLI builds. */
export const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      NODE_ENV: "production",
      JEST_WORKER_ID: undefined,
      EXPO_OFFLINE: "1",
      EXPO_NO_GIT_STATUS: "1",
      CI: "1",
    },
  });

export const readProjectFile = (relativePath) =>
  readFileSync(path.join(ROOT_DIRECTORY, relativePath), "utf8");
