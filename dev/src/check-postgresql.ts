// Runs before `npm test`, where hundreds of tests would otherwise fail for one reason.
import { requireRightToCreate } from "./launch/database";
import { runCommand } from "./launch/run-command";

await runCommand(() => requireRightToCreate(process.env.DATABASE_URL));
