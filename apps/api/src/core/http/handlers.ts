import type { CallResult, Endpoint, EndpointTable, ParsedInput } from "@rtgo/shared";
import type { Context } from "../context";
import type { Caller } from "../tokens";

type CallerOf<E extends Endpoint> = E["access"] extends "open" | "operator" ? unknown : Caller;
type UploadOf<E extends Endpoint> = E["upload"] extends true ? { file: File } : unknown;

export type Call<E extends Endpoint> = {
  ctx: Context;
  request: Request;
  address: string;
} & ParsedInput<E> &
  CallerOf<E> &
  UploadOf<E>;

/** One handler for each endpoint of a table. Access is already checked when it runs. */
export type Handlers<Table extends EndpointTable> = {
  [Name in keyof Table]: (
    call: Call<Table[Name]>,
  ) => Promise<
    Table[Name]["response"] extends "file" | "page" ? Response : CallResult<Table[Name]>
  >;
};
