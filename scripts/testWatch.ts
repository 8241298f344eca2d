import { runCommand } from './common/runCommand';
import { runSwiftTests } from './watch/swiftTests';

runCommand(async () => runSwiftTests(process.argv.slice(2)));
