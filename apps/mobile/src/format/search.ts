import type { Person } from "@rtgo/shared";

const plain = (text: string) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Ignores case, accents and the spaces around what was typed. */
export const matchesSearch = ({ displayName, username }: Person, typed: string): boolean =>
  plain(`${displayName} @${username}`).includes(plain(typed.trim()));
