import { runProgram } from "@/server/lifecycle";
import { runCommand } from "./commands";

runProgram(async () => console.log(await runCommand(process.argv.slice(2), process.env)));
