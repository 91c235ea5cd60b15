import { expect, test } from "bun:test";
import { authEndpoints, readableEmail } from "../auth/contract";
import { battlefieldFeatureSchema } from "../battlefields/contract";
import { typedLine, typedText } from "./fields";

const [line, text] = [typedLine(1, 60), typedText(1, 60)];

test.each(["\u200B", "\u3164", " \u2800\u200D\n", "\u202E"])("%j alone is empty", (typed) => {
  for (const schema of [line, text]) {
    expect(schema.safeParse(typed).error?.issues[0]?.message).toBe("Required");
  }
});

test.each(["👩‍👩‍👧", "❤️", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "می\u200Cخواهم", "<b>قاعدة</b>", "山田\u3000太郎"])(
  "%p stays whole",
  (typed) => expect([line.parse(typed), text.parse(typed)]).toEqual([typed, typed]),
);

test("a name is one line that reorders nothing after it, and a message keeps its lines", () => {
  expect(line.parse("Sunday \r\n\tskirmish\u2028two")).toBe("Sunday skirmish two");
  expect(line.parse("Bo\u202E")).toBe("Bo");
  expect(text.parse("Go\nnow")).toBe("Go\nnow");
});

test("a feature that was stored with an invisible name still opens", () => {
  const flag = { id: "a", kind: "point", category: "base", color: "#dc2626", coords: [[4, 45]] };
  expect(battlefieldFeatureSchema.parse({ ...flag, name: "\u200B" }).name).toBe("\u200B");
});

const { email, code } = authEndpoints.confirm.body.shape;

test.each(["０１２ ３４９", "012-349", "۰۱۲۳۴۹", "\u202A٠١٢٣٤٩\u202C"])("%p is a code", (typed) => {
  expect(code.parse(typed)).toBe("012349");
});

test.each([
  [" Ana@MÜLLER.example ", "ana@xn--mller-kva.example"],
  ["ana@mu\u0308ller.example", "ana@xn--mller-kva.example"],
  ["ana@xn--mller-kva.example", "ana@xn--mller-kva.example"],
  ["ana@пример.рф", "ana@xn--e1afmkfd.xn--p1ai"],
  ["ａｎａ＠example.org", "ana@example.org"],
  ["o'neil+club@example.org", "o'neil+club@example.org"],
])("%p is the address %p", (typed, stored) => expect(email.parse(typed)).toBe(stored));

test("what is no address is refused, and an address is shown as its owner writes it", () => {
  for (const typed of ["ana", "ana@", "ana@example", "a@b@c.org", "é".repeat(9000)]) {
    expect(email.safeParse(typed).success).toBe(false);
  }
  expect(readableEmail("ana@xn--mller-kva.example")).toBe("ana@müller.example");
});
