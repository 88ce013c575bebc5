/** Markdown gives stars no meaning in code or in a web address, and would show a backslash there. */
const CODE_OR_ADDRESS = /(`[^`]+`|https?:\/\/\S+)/;

/** A code to dial, such as *347*8# or *737*Amount*Account#, or a sum such as 2*3. */
const DIAL_CODE_OR_SUM = /\*#?\d+(?:\*[\w <>]+)*#|\d\*(?=\d)/g;

/** Escapes the stars that belong to what was typed, which Markdown would take for emphasis. */
export const escapeLiteralStars = (markdown: string): string =>
  markdown
    .split(CODE_OR_ADDRESS)
    .map((part) =>
      CODE_OR_ADDRESS.test(part)
        ? part
        : part.replace(DIAL_CODE_OR_SUM, (typed) => typed.replaceAll('*', '\\*')),
    )
    .join('');
