/** Links, mail addresses, quoted text, tokens, and runs of digits such as cards and coordinates. */
const PRIVATE = /\S*(?::\/\/|@)\S*|"[^"]*"|[\w-]{24,}|-?\d[\d .,-]{2,}\d/g;
const LONGEST = 300;

/** An error's message with whatever could identify a person taken out. */
export const redact = (message: string) => message.slice(0, LONGEST).replace(PRIVATE, "[hidden]");
