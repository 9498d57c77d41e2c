const QUOTED_STRING_PATTERN = /"(?:[^"\\]|\\.)*"/g;

/** The lower-case schemes of a WWW-Authenticate header: 'NTLM, Basic realm="HMI"' gives ["ntlm", "basic"]. */
export function parseAuthenticationSchemes(authenticateHeader: string | null): string[] {
  // Commas separate both challenges and their parameters. A parameter's first token is followed by "=".
  return (authenticateHeader ?? '')
    .replace(QUOTED_STRING_PATTERN, '')
    .toLowerCase()
    .split(',')
    .flatMap((part) => /^([\w-]+)(?:$|\s+[^\s=])/.exec(part.trim())?.[1] ?? []);
}
