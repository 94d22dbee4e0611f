/** Text for comparing, without capitals or accents: "Zoë" and "ZOE" both give "zoe". */
export function folded(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
