import { setDefaultTimeout } from "bun:test";

// Starting a database on a busy machine takes longer than the default 5 s.
setDefaultTimeout(60_000);
