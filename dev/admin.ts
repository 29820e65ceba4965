import { runCommand } from "@/server/admin/commands";
import { runProgram } from "@/server/lifecycle";
import { devEnvironment } from "./environment";

// `npm run admin`, with the database and key of `npm run dev`.
runProgram(async () => console.log(await runCommand(process.argv.slice(2), devEnvironment())));
